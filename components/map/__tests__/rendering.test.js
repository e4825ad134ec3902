import { screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { getDistancePx } from '../../../geo/points.js';
import * as mapCamera from '../../../hooks/useMapCamera.js';
import * as markerLayout from '../../../hooks/useMarkerLayout.js';
import {
  getScreenPoint,
  getViewport,
  openGroupMap,
  performGesture,
} from '../../../testing/groupMap.js';
import { advanceTime, performAction } from '../../../testing/renderApp.js';
import { getPositionAtPixel } from '../../../testing/venueMaps.js';
import * as markerContent from '../useMarkerContent.js';

const PAN_EVENTS = [{ translationX: 0 }, { translationX: 2 }, { translationX: 4, velocityX: 0 }];

/** Each of these hooks runs once per render of its component. */
function spyOnRenders() {
  const mapSpy = jest.spyOn(mapCamera, 'useMapCamera');
  const layerSpy = jest.spyOn(markerLayout, 'useMarkerLayout');
  const markerSpy = jest.spyOn(markerContent, 'useMarkerContent');
  return () => ({
    mapRenderCount: mapSpy.mock.calls.length,
    layerRenderCount: layerSpy.mock.calls.length,
    renderedItemIds: [...new Set(markerSpy.mock.calls.flatMap(([, itemIds]) => itemIds))],
  });
}

async function openMapWithTwoFriends() {
  const { friends } = await openGroupMap({ otherNames: ['Ben Example'] });
  await friends[0].moveTo(400, 400);
  await friends[1].moveTo(550, 600);
  return friends;
}

/** Zooms the view in and out too fast for a snapshot, for `strokeCount` strokes of 50 ms. */
async function zoomBackAndForth(strokeCount) {
  for (let strokeIndex = 0; strokeIndex < strokeCount; strokeIndex += 1) {
    const events = [{ scale: 1 }, { scale: 1 }, { scale: strokeIndex % 2 === 0 ? 1.5 : 1 / 1.5 }];
    await performAction(() => fireGestureHandler(getByGestureTestId('map-pinch'), events));
    await advanceTime(50);
  }
}

afterEach(() => jest.restoreAllMocks());

test('an incoming position re-renders that member only', async () => {
  const [friend] = await openMapWithTwoFriends();
  const getRenders = spyOnRenders();

  await friend.moveTo(410, 405);

  expect(getRenders()).toEqual({
    mapRenderCount: 0,
    layerRenderCount: 0,
    renderedItemIds: [friend.id],
  });
});

test('the frames of a pan move the map without a render', async () => {
  await openMapWithTwoFriends();
  await performGesture('map-pan', PAN_EVENTS);
  const { offsetX } = getViewport();
  const getRenders = spyOnRenders();

  for (let frameIndex = 0; frameIndex < 10; frameIndex += 1) {
    await performAction(() => fireGestureHandler(getByGestureTestId('map-pan'), PAN_EVENTS));
    await advanceTime(16);
  }

  expect(getViewport().offsetX).toBeGreaterThan(offsetX);
  expect(getRenders()).toEqual({ mapRenderCount: 0, layerRenderCount: 0, renderedItemIds: [] });
});

test('a marker follows its member during a gesture, without a render', async () => {
  const { server, group, friend } = await openGroupMap();
  await friend.moveTo(400, 400);
  await performGesture('map-pan', PAN_EVENTS);
  const getRenders = spyOnRenders();

  await zoomBackAndForth(2);
  server.sendPosition(group.id, friend.id, getPositionAtPixel(430, 380));
  await zoomBackAndForth(20);

  const [{ translateX }, { translateY }] = getAnimatedStyle(
    screen.getByTestId(`pin-${friend.id}`),
  ).transform;
  expect(getDistancePx({ x: translateX, y: translateY }, getScreenPoint(430, 380))).toBeLessThan(1);
  expect(getRenders().renderedItemIds).toEqual([]);
});
