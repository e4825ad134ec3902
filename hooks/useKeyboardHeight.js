import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

function getCurrentHeight() {
  return Keyboard.isVisible() ? Keyboard.metrics().height : 0;
}

/** Returns the height that the keyboard covers at the bottom of the screen, or 0. */
export function useKeyboardHeight() {
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(getCurrentHeight);

  // Only iOS sends the "will" events, and a caller that mounts during a transition has missed one.
  useEffect(() => {
    function animateHeight(event, nextHeight) {
      Keyboard.scheduleLayoutAnimation(event);
      setHeight(nextHeight);
    }

    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', (event) =>
        animateHeight(event, event.endCoordinates.height),
      ),
      Keyboard.addListener('keyboardWillHide', (event) => animateHeight(event, 0)),
      Keyboard.addListener('keyboardDidShow', (event) => setHeight(event.endCoordinates.height)),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  if (height <= 0) {
    return 0;
  }
  // Android's height excludes the navigation bar.
  return Platform.OS === 'android' ? height + insets.bottom : height;
}
