import Flag from 'lucide-react-native/icons/flag';
import { StyleSheet, View } from 'react-native';
import { useAgeLabel } from '../../hooks/useAgeLabel.js';
import { useDistanceLabel } from '../../hooks/useDistanceLabel.js';
import { selectMember } from '../../stores/selectors.js';
import { colors } from '../../styles/colors.js';
import { markerSizes } from '../../styles/markers.js';
import { sizes } from '../../styles/spacing.js';
import { getFirstName } from '../../utils/text.js';
import { SummaryRow } from '../members/SummaryRow.js';
import { getMeetingTitle, HIDDEN_REASON_TEXTS } from './meetingText.js';

// Follows a name, so that one in a right-to-left script cannot pull the next number to its side.
const LEFT_TO_RIGHT_MARK = '\u200e';
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff]/;

function getAuthorName({ group, ownUserId }) {
  const author = selectMember(group, group.meetingPoint.setBy);
  if (!author) return 'a former member';
  if (author.userId === ownUserId) return 'you';
  const name = getFirstName(author.displayName);
  return RIGHT_TO_LEFT_LETTER.test(name) ? name + LEFT_TO_RIGHT_MARK : name;
}

/**
 * The group's meeting point: who set it, when and how far away it is, or why it is not drawn.
 * `isBrief` leaves out who and when.
 */
export function MeetingPointSummary({ scene, isBrief = false, onShowOnMap }) {
  const { group, venueMap, meetingLocation } = scene;
  const { floor, area, position, hiddenReason } = meetingLocation;
  const ageLabel = useAgeLabel(Date.parse(group.meetingPoint.setAt));
  const distanceLabel = useDistanceLabel(position);
  const title = getMeetingTitle(group.meetingPoint.label, meetingLocation);

  return (
    <SummaryRow
      accessibilityHint="Shows the meeting point on the map"
      areaLabel={area?.name === title ? null : area?.name}
      distanceLabel={distanceLabel}
      floorLabel={floor && venueMap.floors.length > 1 ? floor.label : null}
      leading={
        <View style={[styles.badge, hiddenReason && styles.hiddenBadge]}>
          <Flag color={hiddenReason ? colors.textMuted : colors.text} size={sizes.icon} />
        </View>
      }
      onPress={hiddenReason ? undefined : onShowOnMap}
      status={isBrief ? null : `Set by ${getAuthorName(scene)} · ${ageLabel}`}
      testID="meeting-point-summary"
      title={title}
      titleLineCount={isBrief ? 1 : undefined}
      warning={HIDDEN_REASON_TEXTS[hiddenReason]}
    />
  );
}

const styles = StyleSheet.create({
  badge: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: markerSizes.meetingRadius,
    backgroundColor: colors.primary,
  },
  hiddenBadge: { backgroundColor: colors.surfaceRaised },
});
