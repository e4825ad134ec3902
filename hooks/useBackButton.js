import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isEnabled` and the screen is focused, Android's back button calls `onPress`. */
export function useBackButton(onPress, isEnabled) {
  const isActive = useIsFocused() && isEnabled;
  const handleBackPress = useEffectEvent(() => {
    onPress();
    return true;
  });

  useEffect(() => {
    if (Platform.OS !== 'android' || !isActive) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isActive]);
}
