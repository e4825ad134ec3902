import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import * as mapCamera from '../../../hooks/useMapCamera.js';
import * as markerLayout from '../../../hooks/useMarkerLayout.js';
import { getViewport, openGroupMap, performGesture } from '../../../testing/groupMap.js';
import { advanceTime, performAction } from '../../../testing/renderApp.js';
import * as markerContent from '../useMarkerContent.js';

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
  const panEvents = [{ translationX: 0 }, { translationX: 2 }, { translationX: 4, velocityX: 0 }];
  await openMapWithTwoFriends();
  await performGesture('map-pan', panEvents);
  const { offsetX } = getViewport();
  const getRenders = spyOnRenders();

  for (let frameIndex = 0; frameIndex < 10; frameIndex += 1) {
    await performAction(() => fireGestureHandler(getByGestureTestId('map-pan'), panEvents));
    await advanceTime(16);
  }

  expect(getViewport().offsetX).toBeGreaterThan(offsetX);
  expect(getRenders()).toEqual({ mapRenderCount: 0, layerRenderCount: 0, renderedItemIds: [] });
});
