import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { getNorthAngle } from '../../geo/localScale.js';
import { getFloorCalibration } from '../../geo/mapPlacement.js';
import { getViewCenter } from '../../geo/viewport.js';
import { colors, shadows } from '../../styles/colors.js';
import { mapColors } from '../../styles/markers.js';
import { radii } from '../../styles/spacing.js';
import { fonts, typography } from '../../styles/typography.js';

/** Points north as the calibration has it at the centre of the view, which varies on a drawn map. */
export function NorthIndicator({ floor, clearRect, snapshotStore }) {
  const degrees = useStore(snapshotStore, (viewport) => {
    const calibration = getFloorCalibration(floor);
    const position = calibration.unprojectPoint(getViewCenter(viewport, clearRect, floor));
    return (Math.round((getNorthAngle(calibration, position) * 180) / Math.PI) + 360) % 360;
  });

  return (
    <View
      accessible
      accessibilityLabel={degrees === 0 ? 'North is up' : `North is ${degrees}° clockwise from up`}
      accessibilityRole="image"
      style={styles.dial}
    >
      <View style={[styles.needle, { transform: [{ rotate: `${degrees}deg` }] }]}>
        <Svg height={9} width={9}>
          <Path d="M4.5 0L9 9H0Z" fill={mapColors.north} />
        </Svg>
        <Text
          allowFontScaling={false}
          style={[styles.letter, { transform: [{ rotate: `${-degrees}deg` }] }]}
        >
          N
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: {
    ...shadows.floating,
    width: 36,
    height: 36,
    marginHorizontal: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceLight,
  },
  needle: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  letter: {
    color: colors.textOnLight,
    fontFamily: fonts.bold,
    fontSize: typography.caption.fontSize,
    lineHeight: typography.caption.lineHeight,
  },
});
