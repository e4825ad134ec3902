import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';
import {
  getDialCenter,
  getScreenBearing,
  isMarkerInView,
  placeEdgeArrow,
} from '../../geo/edgeArrows.js';
import { getFloorCalibration } from '../../geo/mapPlacement.js';
import { getViewCenter, toScreenPoint } from '../../geo/viewport.js';
import { useAnimatedPoint } from '../../hooks/useAnimatedPoint.js';
import { useDistanceLabel } from '../../hooks/useDistanceLabel.js';
import { useStoreState } from '../../hooks/useStoreState.js';
import { colors } from '../../styles/colors.js';
import { edgeArrowSizes, markerSizes } from '../../styles/markers.js';
import { PRESSED_OPACITY } from '../../styles/motion.js';
import { HIDDEN_STYLE } from './MapPin.js';
import { areMarkerPropsEqual } from './Marker.js';
import { MarkerHead } from './MarkerHead.js';
import { MarkerLabel } from './MarkerLabel.js';
import { formatMarkerDescription, useMarkerContent } from './useMarkerContent.js';

const ARROWHEAD_COLORS = { stale: colors.staleBorder, meeting: colors.primary };
const SIDE_STYLES = {
  left: { alignItems: 'flex-start' },
  top: { alignItems: 'center' },
  right: { alignItems: 'flex-end' },
  bottom: { alignItems: 'center', flexDirection: 'column-reverse' },
};

/** Follows the viewport on the UI thread, and gives way as soon as the marker itself is in view. */
function useArrowStyles(floorView, { point, isOnMap, leaderId }, side) {
  const { region } = floorView;
  const { liveViewport } = floorView.controller;
  const animatedPoint = useAnimatedPoint(floorView, point, { userId: leaderId });
  const pose = useDerivedValue(() => {
    const target = toScreenPoint(animatedPoint.get(), liveViewport.get());
    const { center } = placeEdgeArrow(target, region);
    const bearing = getScreenBearing(getDialCenter(center, side), target);
    return { center, bearing, isHidden: isOnMap && isMarkerInView(target, region) };
  });
  const positionStyle = useAnimatedStyle(() => {
    const { center, isHidden } = pose.get();
    if (isHidden) return HIDDEN_STYLE;
    return { transform: [{ translateX: center.x }, { translateY: center.y }] };
  });
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${pose.get().bearing}rad` }],
  }));
  return { positionStyle, rotationStyle };
}

/** From the user; from the centre of the view for the user's own arrow, or without their position. */
function useArrowDistance({ floor, region, controller }, { position, isLedByUser }) {
  const isFromUser = useStoreState('location', (state) => state.ownFix !== null && !isLedByUser);
  const viewport = useStore(controller.snapshotStore, (snapshot) => (isFromUser ? null : snapshot));
  const viewCenter = viewport && getViewCenter(viewport, region.clearRect, floor);
  return useDistanceLabel(
    position,
    viewCenter && getFloorCalibration(floor).unprojectPoint(viewCenter),
  );
}

const Arrowhead = memo(function Arrowhead({ tone }) {
  return (
    <Svg height={14} width={20}>
      <Path
        d="M10 1L18.5 13H1.5Z"
        fill={ARROWHEAD_COLORS[tone] ?? colors.background}
        stroke={colors.surfaceLight}
        strokeLinejoin="round"
        strokeWidth={markerSizes.outlineWidth}
      />
    </Svg>
  );
});

function ArrowView({ floorView, content, side, hasLabel, ...pressableProps }) {
  const { discs, members, meetingTitle } = content;
  const { positionStyle, rotationStyle } = useArrowStyles(floorView, content, side);
  const distanceLabel = useArrowDistance(floorView, content);
  const label = content.isLedByMeetingPoint
    ? { tone: 'meeting', title: meetingTitle }
    : { tone: members.tone, title: members.title, age: members.shortAge };

  return (
    <Animated.View style={[styles.box, positionStyle]}>
      <Pressable
        accessibilityLabel={formatMarkerDescription(content, distanceLabel)}
        accessibilityRole="button"
        style={({ pressed }) => [styles.body, SIDE_STYLES[side], pressed && styles.pressedBody]}
        {...pressableProps}
      >
        <View style={styles.dial}>
          <Animated.View style={[styles.orbit, rotationStyle]} testID="edge-arrow-bearing">
            <Arrowhead tone={label.tone} />
          </Animated.View>
          <View style={styles.head}>
            <MarkerHead
              discs={content.isLedByMeetingPoint ? [] : discs.slice(0, 1)}
              hasFlag={content.isLedByMeetingPoint}
              isStale={label.tone === 'stale'}
              overflowCount={hasLabel ? 0 : content.otherItemCount}
            />
          </View>
        </View>
        {hasLabel && (
          <MarkerLabel distance={distanceLabel} otherCount={content.otherItemCount} {...label} />
        )}
      </Pressable>
    </Animated.View>
  );
}

/** Points from the edge of the view toward items that are outside it, or beyond the map. */
export const EdgeArrow = memo(function EdgeArrow({ floorView, itemIds, side, hasLabel, onPress }) {
  const content = useMarkerContent(floorView, itemIds);
  const handlePress = () => onPress(itemIds);
  return (
    content && (
      <ArrowView
        content={content}
        floorView={floorView}
        hasLabel={hasLabel}
        onAccessibilityTap={handlePress}
        onPress={handlePress}
        side={side}
        testID={`edge-arrow-${itemIds[0]}`}
      />
    )
  );
}, areMarkerPropsEqual);

const { width, height, dialDiameter } = edgeArrowSizes;

const styles = StyleSheet.create({
  box: {
    position: 'absolute',
    left: -width / 2,
    top: -height / 2,
    width,
    height,
    pointerEvents: 'box-none',
  },
  body: { flex: 1, pointerEvents: 'box-none' },
  pressedBody: { opacity: PRESSED_OPACITY },
  dial: {
    width: dialDiameter,
    height: dialDiameter,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // On Android, `borderRadius` creates the background without which a tap also reaches the map.
  orbit: { ...StyleSheet.absoluteFill, alignItems: 'center', borderRadius: dialDiameter / 2 },
  // Slightly smaller than a marker's head, so that the two are told apart at a glance.
  head: { transform: [{ scale: 0.86 }] },
});
