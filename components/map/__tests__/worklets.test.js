import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import * as reanimated from 'react-native-reanimated';
import * as worklets from 'react-native-worklets';
import { openGroupMap } from '../../../testing/groupMap.js';

// Jest and the browser run everything on one thread. On a phone, a worklet that calls a plain
// function throws, and so does one that captured a worklet before its definition.

jest.mock('react-native-reanimated', () => {
  const actual = jest.requireActual('react-native-reanimated');
  return {
    ...actual,
    __esModule: true,
    useAnimatedReaction: jest.fn(actual.useAnimatedReaction),
    useAnimatedStyle: jest.fn(actual.useAnimatedStyle),
    useDerivedValue: jest.fn(actual.useDerivedValue),
  };
});

const GESTURE_IDS = ['map-pan', 'map-pinch', 'map-double-tap', 'map-tap', 'map-long-press'];

function isOnlyScheduled(name, worklet) {
  const { code } = worklet.__initData;
  return code.includes(`scheduleOnRN(${name}`) && !code.includes(`${name}(`);
}

/** Lists what `worklet` uses, directly or not, that does not exist on the UI thread. */
function listInvalidCaptures(worklet, path = worklet.name) {
  if (!worklets.isWorkletFunction(worklet)) return [path];
  return Object.entries(worklet.__closure).flatMap(([name, value]) => {
    if (value === undefined) return [`${path} > ${name}`];
    const isLibraryExport = name in reanimated || name in worklets;
    if (typeof value !== 'function' || isLibraryExport || isOnlyScheduled(name, worklet)) return [];
    return listInvalidCaptures(value, `${path} > ${name}`);
  });
}

test('the check finds a plain function that a worklet calls', () => {
  const getPlainValue = () => 1;
  const getValue = () => {
    'worklet';
    return getPlainValue();
  };

  expect(listInvalidCaptures(getValue, 'getValue')).toEqual(['getValue > getPlainValue']);
});

test('everything that the map runs on the UI thread is a worklet', async () => {
  const { friends, moveUserTo } = await openGroupMap({ otherNames: ['Ben Example'] });
  await moveUserTo(500, 500);
  await friends[0].moveTo(400, 400);
  await friends[1].moveTo(-900, 400);

  const { useAnimatedReaction, useAnimatedStyle, useDerivedValue } = reanimated;
  const callbacks = [
    ...[useAnimatedReaction, useAnimatedStyle, useDerivedValue].flatMap((hook) =>
      hook.mock.calls.flat(),
    ),
    ...GESTURE_IDS.flatMap((testId) => Object.values(getByGestureTestId(testId).handlers)),
  ].filter((value) => typeof value === 'function');

  expect(callbacks.length).toBeGreaterThan(20);
  expect(callbacks.flatMap((callback) => listInvalidCaptures(callback))).toEqual([]);
});
