import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform, StatusBar } from 'react-native';
import { isPointInRect } from '../../geo/rects.js';
import {
  CLEAR_RECT,
  getScreenPoint,
  getViewport,
  openGroupMap,
  performGesture,
  queryButton,
  settleMap,
} from '../../testing/groupMap.js';
import { advanceTime, performAction, pressButton } from '../../testing/renderApp.js';
import { createVenueMap } from '../../testing/venueMaps.js';
import { MINUTE_MS } from '../../utils/timeUnits.js';

function isInView(x, y) {
  return isPointInRect(getScreenPoint(x, y), CLEAR_RECT);
}

afterEach(() => jest.restoreAllMocks());

test('the map frames the group as the first positions arrive', async () => {
  const { friends } = await openGroupMap({ otherNames: ['Ben Example'] });

  await friends[0].moveTo(50, 50);
  await friends[1].moveTo(300, 200);

  expect([isInView(50, 50), isInView(300, 200), isInView(950, 950)]).toEqual([true, true, false]);
});

test('once the user has moved the map, a first position leaves it where it is', async () => {
  const { friend } = await openGroupMap();
  await performGesture('map-double-tap', [{ x: 200, y: 400 }]);
  const viewport = getViewport();

  await friend.moveTo(50, 50);

  expect(getViewport()).toEqual(viewport);
});

test('one button recenters on the user, and then on everyone', async () => {
  const { friend, moveUserTo } = await openGroupMap();
  await moveUserTo(700, 500);
  await friend.moveTo(50, 50);

  await pressButton('Show my position');
  await settleMap();
  expect(getScreenPoint(700, 500).x).toBeCloseTo(195, 0);

  await pressButton('Show everyone');
  await settleMap();
  expect(isInView(50, 50)).toBe(true);
});

test.each(['North is up', 'Scale bar, 200 m', 'Map credit: © Larkfield'])(
  'the map shows %p',
  async (expectedLabel) => {
    await openGroupMap({ venueMap: createVenueMap({ attribution: '© Larkfield' }) });

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  },
);

test('the named areas are outlined', async () => {
  await openGroupMap();

  expect(screen.getByTestId('area-outlines')).toBeOnTheScreen();
});

test('the status bar has dark text over the map', async () => {
  await openGroupMap();

  const barStyles = screen.UNSAFE_getAllByType(StatusBar).map(({ props }) => props.barStyle);
  expect(barStyles.at(-1)).toBe('dark-content');
});

test('the floor image is decoded at its full size', async () => {
  await openGroupMap();

  expect(screen.getByTestId('map-image')).toHaveProp('allowDownscaling', false);
});

test('a map whose image cannot be decoded can be reinstalled', async () => {
  const { server } = await openGroupMap();
  const downloadCount = server.listRequests('GET /img').length;
  fireEvent(screen.getByTestId('map-image'), 'error', { nativeEvent: { error: 'Invalid WebP' } });

  await pressButton('Reinstall');

  expect(server.listRequests('GET /img')).toHaveLength(2 * downloadCount);
  expect(queryButton('Reinstall')).toBeNull();
});

test('without a map, the catalog is offered and no meeting point can be set', async () => {
  await openGroupMap({ venueMap: null });

  expect(queryButton('Browse catalog')).toBeOnTheScreen();
  expect(queryButton('Set meeting point')).toBeDisabled();
});

test('offline, the last positions stay under the banner, with their age', async () => {
  const { server, friend } = await openGroupMap();
  await friend.moveTo(400, 400);

  await performAction(() => server.setNetworkMode('down'));
  await advanceTime(MINUTE_MS);

  expect(screen.getByText('Offline – positions may be old')).toBeOnTheScreen();
  expect(screen.getByText('Updated 1 min ago')).toBeOnTheScreen();
  expect(queryButton('Maya Demo, 1 min ago')).toBeOnTheScreen();
});

test('an upward swipe on the panel opens the member list', async () => {
  await openGroupMap();

  await performGesture('panel-swipe', [{ translationY: -90 }]);

  expect(screen.getByRole('header', { name: '2 members' })).toBeOnTheScreen();
});

test('leaving the screen ends its location subscription', async () => {
  const { services, moveUserTo } = await openGroupMap();
  await moveUserTo(500, 500);

  await pressButton('Back');

  expect(services.device.location.getSubscriptionCount()).toBe(0);
});

test("Android's back button closes the meeting point editor first", async () => {
  await openGroupMap();
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
  await pressButton('Set meeting point');
  const [, handleBackPress] = addListenerSpy.mock.lastCall;

  await performAction(() => expect(handleBackPress()).toBe(true));

  expect(queryButton('Set meeting point')).toBeOnTheScreen();
});
