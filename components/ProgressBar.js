import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { colors } from '../styles/colors.js';
import { radii } from '../styles/spacing.js';

/** @param {{ progress: number, accessibilityLabel: string }} props `progress` is from 0 to 1. */
export function ProgressBar({ progress, accessibilityLabel }) {
  const percentage = Math.round(Math.min(progress, 1) * 100);
  return (
    <View
      accessible
      accessibilityLabel={accessibilityLabel}
      accessibilityRole="progressbar"
      aria-valuemax={100}
      aria-valuemin={0}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <LinearGradient
        colors={[colors.primary, colors.accent]}
        end={{ x: 1, y: 0 }}
        start={{ x: 0, y: 0 }}
        style={[styles.fill, { width: `${percentage}%` }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: radii.pill },
});
