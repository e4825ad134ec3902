import isDeepEqual from 'fast-deep-equal';
import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { markerSizes } from '../../styles/markers.js';
import { PRESSED_OPACITY } from '../../styles/motion.js';
import { PIN_HEIGHT } from './MapPin.js';
import { MarkerHead } from './MarkerHead.js';
import { MarkerLabel } from './MarkerLabel.js';

const { headCenterOffset, headDiameter, labelGap } = markerSizes;
const POINTER_LENGTH = headCenterOffset - headDiameter / 2;

/**
 * The head, pointer and labels of a marker, with the tip at the centre of the enclosing `MapPin`.
 *
 * @param {object} props Other props are passed to the `Pressable`.
 * @param {import('../../geo/markerLayout.js').LabelPlacement} props.labelPlacement
 */
export const MarkerBody = memo(function MarkerBody({
  discs,
  members,
  meetingTitle,
  labelPlacement,
  ...pressableProps
}) {
  const isLabelAbove = labelPlacement === 'above';
  return (
    <Pressable
      {...pressableProps}
      style={({ pressed }) => [
        styles.body,
        isLabelAbove ? styles.bodyWithLabelAbove : styles.bodyWithLabelBelow,
        pressed && styles.pressedBody,
      ]}
    >
      <MarkerHead
        hasPointer
        discs={discs}
        hasFlag={Boolean(meetingTitle)}
        isStale={members?.tone === 'stale'}
        overflowCount={members && labelPlacement === 'hidden' ? members.count - discs.length : 0}
      />
      {labelPlacement !== 'hidden' && (
        <View style={[styles.labels, isLabelAbove ? styles.labelsAbove : styles.labelsBelow]}>
          {meetingTitle && <MarkerLabel title={meetingTitle} tone="meeting" />}
          {members && (
            <MarkerLabel
              age={members.age}
              note={members.note}
              otherCount={members.count - 1}
              title={members.title}
              tone={members.tone}
            />
          )}
        </View>
      )}
    </Pressable>
  );
}, isDeepEqual);

const styles = StyleSheet.create({
  body: { position: 'absolute', alignItems: 'center', pointerEvents: 'box-none' },
  bodyWithLabelBelow: {
    top: PIN_HEIGHT / 2 - POINTER_LENGTH - headDiameter,
  },
  bodyWithLabelAbove: {
    bottom: PIN_HEIGHT / 2 + POINTER_LENGTH,
    flexDirection: 'column-reverse',
  },
  pressedBody: { opacity: PRESSED_OPACITY },
  labels: { alignItems: 'center', gap: 2 },
  labelsBelow: { paddingTop: POINTER_LENGTH + labelGap },
  labelsAbove: { paddingBottom: labelGap },
});
