import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While the caller is mounted on the focused screen, Android's back button calls `onPress`. */
export function useBackButton(onPress) {
  const isFocused = useIsFocused();
  const handleBackPress = useEffectEvent(() => {
    onPress();
    return true;
  });

  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isFocused]);
}
