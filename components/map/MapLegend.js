import { useMemo, useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';
import { getPixelsPerMeter, hasUniformScale } from '../../geo/localScale.js';
import { getFloorCalibration } from '../../geo/mapPlacement.js';
import { getScaleBar } from '../../geo/scaleBar.js';
import { colors } from '../../styles/colors.js';
import { mapColors } from '../../styles/markers.js';
import { PRESSED_OPACITY } from '../../styles/motion.js';
import { spacing } from '../../styles/spacing.js';
import { LIMITED_FONT_SCALE, typography } from '../../styles/typography.js';
import { formatDistance } from '../../utils/unitFormat.js';

const MAX_BAR_WIDTH = 80;
// Extends the 20-point line of the attribution to a 44-point touch target.
const ATTRIBUTION_HIT_SLOP = { top: 20, bottom: 4 };

function getUniformPixelsPerMeter(floor) {
  const calibration = getFloorCalibration(floor);
  if (!hasUniformScale(calibration, floor)) return null;
  const center = calibration.unprojectPoint({ x: floor.widthPx / 2, y: floor.heightPx / 2 });
  return getPixelsPerMeter(calibration, center);
}

/** Renders nothing on a floor that is not drawn to one scale, where a bar would mislead. */
export function ScaleBar({ floor, snapshotStore }) {
  const pixelsPerMeter = useMemo(() => getUniformPixelsPerMeter(floor), [floor]);
  const scale = useStore(snapshotStore, (viewport) => viewport.scale);
  if (pixelsPerMeter === null) return null;

  const { distanceM, width } = getScaleBar(pixelsPerMeter * scale, MAX_BAR_WIDTH);
  const distanceLabel = formatDistance(distanceM);
  return (
    <View
      accessible
      accessibilityLabel={`Scale bar, ${distanceLabel}`}
      accessibilityRole="image"
      style={styles.scaleBar}
    >
      <Text allowFontScaling={false} style={styles.distance}>
        {distanceLabel}
      </Text>
      <View style={[styles.bar, { width }]} />
    </View>
  );
}

/** The map's credit, on one line until it is tapped. */
export function Attribution({ text }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Pressable
      accessibilityLabel={`Map credit: ${text}`}
      accessibilityRole="button"
      aria-expanded={isExpanded}
      hitSlop={ATTRIBUTION_HIT_SLOP}
      onPress={() => setIsExpanded(!isExpanded)}
      style={({ pressed }) => [styles.attribution, pressed && styles.pressedAttribution]}
    >
      <Text
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        numberOfLines={isExpanded ? undefined : 1}
        style={styles.credit}
      >
        {text}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  scaleBar: {
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingTop: 3,
    paddingBottom: 6,
    borderRadius: spacing.sm,
    backgroundColor: mapColors.legendSurface,
  },
  distance: { ...typography.caption, color: colors.textOnLight },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.textOnLight },
  attribution: {
    maxWidth: '100%',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 6,
    backgroundColor: mapColors.legendSurface,
  },
  pressedAttribution: { opacity: PRESSED_OPACITY },
  credit: { ...typography.caption, color: colors.staleText, fontWeight: '400' },
});
