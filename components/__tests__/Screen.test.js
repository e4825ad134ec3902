import { NavigationContext } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard } from 'react-native';
import { Screen } from '../Screen.js';

const KEYBOARD_HEIGHT = 300;

function emitKeyboardEvent(eventName) {
  act(() => DeviceEventEmitter.emit(eventName, { endCoordinates: { height: KEYBOARD_HEIGHT } }));
}

beforeEach(() => {
  if (Keyboard.isVisible()) {
    emitKeyboardEvent('keyboardDidHide');
  }
});

test('makes room for a keyboard that opens', () => {
  render(<Screen />);
  emitKeyboardEvent('keyboardDidShow');
  expect(screen.root).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
});

test('makes room for a keyboard that the previous screen left open', () => {
  emitKeyboardEvent('keyboardDidShow');
  render(<Screen />);
  expect(screen.root).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
});

test('removes the padding when a keyboard that was already closing has closed', () => {
  emitKeyboardEvent('keyboardDidShow');
  emitKeyboardEvent('keyboardWillHide');
  render(<Screen />);
  emitKeyboardEvent('keyboardDidHide');
  expect(screen.root).toHaveStyle({ paddingBottom: 0 });
});

test('ignores the keyboard of a sheet that covers it', () => {
  render(<Screen isCovered />);
  emitKeyboardEvent('keyboardDidShow');
  expect(screen.root).toHaveStyle({ paddingBottom: 0 });
});

test('disables the back swipe while it is covered', () => {
  const navigation = { setOptions: jest.fn() };
  render(
    <NavigationContext value={navigation}>
      <Screen isCovered />
    </NavigationContext>,
  );
  expect(navigation.setOptions).toHaveBeenLastCalledWith({ gestureEnabled: false });
});
