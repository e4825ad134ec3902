import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { mapColors } from '../../styles/markers.js';
import { spacing } from '../../styles/spacing.js';

/** Dark status bar text on a light wash, legible over any map; light text under a sheet's scrim. */
export function MapStatusBar({ isDimmed }) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <>
      <LinearGradient
        colors={mapColors.statusBarScrim}
        style={[styles.scrim, { height: insets.top + spacing.xxl }]}
      />
      {isFocused && <StatusBar style={isDimmed ? 'light' : 'dark'} />}
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', left: 0, right: 0, top: 0, pointerEvents: 'none' },
});
