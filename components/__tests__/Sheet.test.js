import {
  fireEvent,
  isHiddenFromAccessibility,
  render,
  screen,
} from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { performAction } from '../../testing/renderApp.js';
import { installFakeClock } from '../../testing/testServices.js';
import { Sheet } from '../Sheet.js';

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
let onClose;

beforeEach(() => {
  installFakeClock();
  onClose = jest.fn();
});

function swipeDown(gesture) {
  return performAction(() =>
    fireGestureHandler(getByGestureTestId('sheet-drag'), [{ state: State.END, ...gesture }]),
  );
}

/** Returns whether the sheet consumed the event. */
function pressBackButton() {
  const [, listener] = addBackListener.mock.lastCall;
  return listener();
}

test.each([
  ['long', { translationY: 120, velocityY: 0 }],
  ['fast', { translationY: 20, velocityY: 1500 }],
])('closes after a %s downward swipe', async (_description, gesture) => {
  render(<Sheet isVisible onClose={onClose} />);
  await swipeDown(gesture);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('stays open after a short, slow swipe', async () => {
  render(<Sheet isVisible onClose={onClose} />);
  await swipeDown({ translationY: 20, velocityY: 0 });
  expect(onClose).not.toHaveBeenCalled();
});

test('closes on a tap on the scrim', () => {
  render(<Sheet isVisible onClose={onClose} />);
  fireEvent.press(screen.getByTestId('scrim', { includeHiddenElements: true }));
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('hides the scrim from screen readers', () => {
  render(<Sheet isVisible onClose={onClose} />);
  const scrim = screen.getByTestId('scrim', { includeHiddenElements: true });
  expect(isHiddenFromAccessibility(scrim)).toBe(true);
});

test('consumes the back button to close', () => {
  render(<Sheet isVisible onClose={onClose} />);
  expect(pressBackButton()).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('leaves the back button to the navigator while closed', () => {
  render(<Sheet isVisible={false} onClose={onClose} />);
  expect(pressBackButton()).toBe(false);
});
