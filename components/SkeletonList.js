import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useIsNarrowLayout } from '../hooks/useIsNarrowLayout.js';
import { colors } from '../styles/colors.js';
import { durations } from '../styles/motion.js';
import { radii, sizes, spacing } from '../styles/spacing.js';
import { Card } from './Card.js';

const ROW_OPACITIES = [1, 0.8, 0.6, 0.4];
const MIN_PULSE_OPACITY = 0.55;

/** Placeholder cards with the geometry of a list of thumbnail cards that is loading. */
export function SkeletonList({ accessibilityLabel, thumbnailSize, hasButton = false }) {
  const hasButtonRow = useIsNarrowLayout() && hasButton;
  const isMotionReduced = useReducedMotion();
  const pulseOpacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: pulseOpacity.get() }));

  useEffect(() => {
    if (!isMotionReduced) {
      const halfLoop = withTiming(MIN_PULSE_OPACITY, { duration: durations.skeletonLoop / 2 });
      pulseOpacity.set(withRepeat(halfLoop, -1, true));
    }
  }, [isMotionReduced, pulseOpacity]);

  return (
    <Animated.View
      accessible
      accessibilityLabel={accessibilityLabel}
      accessibilityRole="progressbar"
      style={[styles.list, pulseStyle]}
    >
      {ROW_OPACITIES.map((opacity) => (
        <Card
          key={opacity}
          style={[styles.card, hasButtonRow && styles.cardWithButtonRow, { opacity }]}
        >
          <View style={[styles.thumbnail, { width: thumbnailSize, height: thumbnailSize }]} />
          <View style={styles.textColumn}>
            <View style={[styles.bar, styles.titleBar]} />
            <View style={[styles.bar, styles.subtitleBar]} />
          </View>
          {hasButton && <View style={[styles.bar, styles.button]} />}
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  card: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  cardWithButtonRow: { paddingBottom: sizes.touchTarget + 2 * spacing.md },
  thumbnail: { borderRadius: radii.thumbnail, backgroundColor: colors.surfaceRaised },
  textColumn: { flex: 1, gap: spacing.md, paddingTop: spacing.xs },
  bar: { borderRadius: radii.pill, backgroundColor: colors.surfaceRaised },
  titleBar: { width: '75%', height: 16, backgroundColor: colors.border },
  subtitleBar: { width: '45%', height: 12 },
  button: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    width: 98,
    height: sizes.touchTarget,
  },
});
