import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { toScreenPoint } from '../geo/viewport.js';
import { durations } from '../styles/motion.js';
import { advanceTime, openGroup, performAction, renderApp, setUpServer } from './renderApp.js';
import { createVenueMap, getPositionAtPixel } from './venueMaps.js';

export const CLEAR_RECT = { left: 0, top: 110, right: 390, bottom: 680 };

/** Lets camera moves, marker moves and the viewport's snapshot finish. */
export async function settleMap() {
  await advanceTime(durations.markerMovement + 100);
  await advanceTime(50);
}

/**
 * Renders the app as Alex Sample, and opens the map of a group with Maya Demo and `otherNames`.
 * Each of the returned `friends` shares, and has `moveTo(x, y, fields)` and `stopSharing()`.
 */
export async function openGroupMap({
  venueMap = createVenueMap(),
  otherNames = [],
  isUserCreator = true,
} = {}) {
  const { server, user, friend } = setUpServer();
  const others = [friend, ...otherNames.map((displayName) => server.addUser({ displayName }))];
  if (venueMap) server.addMap(venueMap);
  const members = isUserCreator ? [user, ...others] : [...others, user];
  const group = server.addGroup({ members, mapId: venueMap?.id });
  others.forEach(({ id }) => server.startShare(group.id, id));

  const services = await renderApp(server, { user });
  await openGroup(group);
  const { left, top, right, bottom } = CLEAR_RECT;
  const layout = { x: left, y: top, width: right - left, height: bottom - top };
  fireEvent(screen.getByTestId('map-clear-area'), 'layout', { nativeEvent: { layout } });
  await settleMap();

  const friends = others.map(({ id }) => ({
    id,
    moveTo: (x, y, fields) =>
      performMapAction(() =>
        server.sendPosition(group.id, id, { ...getPositionAtPixel(x, y), ...fields }),
      ),
    stopSharing: () => performMapAction(() => server.stopShare(group.id, id)),
  }));

  async function moveUserTo(x, y) {
    await performAction(() => services.location.requestForegroundPermission());
    await performMapAction(() => services.device.location.emitFix(getPositionAtPixel(x, y)));
  }

  return { server, services, user, group, friend: friends[0], friends, moveUserTo };
}

export async function performMapAction(action) {
  await performAction(action);
  await settleMap();
}

export function performGesture(testId, events) {
  return performMapAction(() => fireGestureHandler(getByGestureTestId(testId), events));
}

/** The viewport that the image layer is rendered with. */
export function getViewport() {
  const layer = screen.getByTestId('map-image-layer', { includeHiddenElements: true });
  const [{ translateX }, { translateY }, { scale }] = getAnimatedStyle(layer).transform;
  return { scale, offsetX: translateX, offsetY: translateY };
}

export function getScreenPoint(x, y) {
  return toScreenPoint({ x, y }, getViewport());
}

/** Performs the tap or long press `testId` on an image point. */
export function pressMapPoint(testId, x, y) {
  return performGesture(testId, [{ state: State.ACTIVE, ...getScreenPoint(x, y) }]);
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}
