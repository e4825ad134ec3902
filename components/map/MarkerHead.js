import isDeepEqual from 'fast-deep-equal';
import Flag from 'lucide-react-native/icons/flag';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors } from '../../styles/colors.js';
import { markerSizes } from '../../styles/markers.js';
import { radii, sizes } from '../../styles/spacing.js';
import { typography } from '../../styles/typography.js';
import { Avatar } from '../Avatar.js';

const { discDiameter, discOverlap, outlineWidth, ringWidth, meetingSide } = markerSizes;

// The pointer is a square turned by 45 degrees and narrowed. Its lowest corner is the tip.
const POINTER_SIDE = 15;
const POINTER_CENTER_OFFSET = markerSizes.headCenterOffset - POINTER_SIDE / Math.SQRT2;

const MemberDisc = memo(function MemberDisc({ name, color, ringColor }) {
  return (
    <Avatar
      color={color}
      name={name}
      size={discDiameter}
      style={[styles.disc, { outlineColor: ringColor }]}
    />
  );
});

/**
 * The discs of a marker or an edge arrow, in their ring.
 *
 * @param {object} props
 * @param {import('./useMarkerContent.js').MarkerDisc[]} props.discs
 * @param {boolean} props.hasFlag Shows the meeting point's flag before the discs.
 * @param {number} [props.overflowCount] A badge for the members who have no disc.
 * @param {boolean} [props.hasPointer] Adds the pointer, which extends below this view.
 */
export const MarkerHead = memo(function MarkerHead({
  discs,
  hasFlag,
  isStale,
  overflowCount = 0,
  hasPointer = false,
}) {
  const isFlagOnly = discs.length === 0;
  const memberRingColor = isStale ? colors.staleBorder : colors.background;
  const ringColor = isFlagOnly ? colors.primary : memberRingColor;

  return (
    <View style={[styles.head, isFlagOnly && styles.flagHead, { backgroundColor: ringColor }]}>
      {hasPointer && (
        <View style={styles.pointerFrame}>
          <View style={[styles.pointer, { backgroundColor: ringColor }]} testID="marker-pointer" />
        </View>
      )}
      {hasFlag && (
        <View style={[styles.disc, styles.flagDisc]}>
          <Flag color={colors.text} size={sizes.icon} />
        </View>
      )}
      {discs.map(({ id, name, color }) => (
        <MemberDisc key={id} color={color} name={name} ringColor={ringColor} />
      ))}
      {overflowCount > 0 && (
        <Text allowFontScaling={false} style={styles.overflowCount}>
          +{overflowCount}
        </Text>
      )}
    </View>
  );
}, isDeepEqual);

const styles = StyleSheet.create({
  head: {
    height: markerSizes.headDiameter,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: ringWidth + discOverlap / 2,
    borderWidth: outlineWidth,
    borderColor: colors.surfaceLight,
    borderRadius: radii.pill,
  },
  flagHead: {
    width: meetingSide + 2 * outlineWidth,
    height: meetingSide + 2 * outlineWidth,
    margin: (markerSizes.headDiameter - meetingSide) / 2 - outlineWidth,
    paddingHorizontal: 0,
    borderRadius: markerSizes.meetingRadius + outlineWidth,
  },
  // On one view, `scaleX` after `rotate` would be a shear, which Android does not draw.
  pointerFrame: {
    position: 'absolute',
    transform: [{ translateY: POINTER_CENTER_OFFSET }, { scaleX: 0.8 }],
  },
  pointer: {
    width: POINTER_SIDE,
    height: POINTER_SIDE,
    borderRightWidth: outlineWidth,
    borderBottomWidth: outlineWidth,
    borderColor: colors.surfaceLight,
    transform: [{ rotate: '45deg' }],
  },
  disc: { marginHorizontal: -discOverlap / 2, outlineStyle: 'solid', outlineWidth: 2 },
  overflowCount: {
    ...typography.caption,
    position: 'absolute',
    top: -9,
    right: -4,
    overflow: 'hidden',
    paddingHorizontal: 5,
    borderWidth: outlineWidth,
    borderColor: colors.background,
    borderRadius: 10,
    color: colors.textOnLight,
    backgroundColor: colors.surfaceLight,
  },
  flagDisc: {
    width: discDiameter,
    height: discDiameter,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    outlineWidth: 0,
    backgroundColor: colors.primary,
  },
});
