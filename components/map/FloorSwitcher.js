import User from 'lucide-react-native/icons/user';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { countPositionsByFloor } from '../../geo/floorPlacement.js';
import { useMemberPositions } from '../../hooks/useMemberPositions.js';
import { listMemberPositions } from '../../stores/mapItems.js';
import { colors, shadows } from '../../styles/colors.js';
import { radii, sizes, spacing } from '../../styles/spacing.js';
import { typography } from '../../styles/typography.js';
import { formatCount } from '../../utils/countFormat.js';
import { countGraphemes, getInitials } from '../../utils/text.js';
import { PressableScale } from '../PressableScale.js';

const MAX_SHORT_LABEL_LENGTH = 3;
const NUMBERED_FLOOR = /(?:\b[A-Z]|-)?\d{1,2}/;

/** Shortens a floor's label as a lift button would: "Level 2" to "2", "Ground" to "G". */
function abbreviateFloorLabel({ label, level }) {
  if (countGraphemes(label) <= MAX_SHORT_LABEL_LENGTH) return label;
  if (level < 0) return String(level);
  return label.match(NUMBERED_FLOOR)?.[0] ?? (level === 0 ? getInitials(label, 1) : String(level));
}

function FloorButton({ floor, memberCount, isSelected, isOwnFloor, onPress }) {
  const countColor = isSelected ? colors.text : colors.textMuted;
  const description = [floor.label, formatCount(memberCount, 'member'), isOwnFloor && 'your floor'];
  return (
    <PressableScale
      accessibilityLabel={description.filter(Boolean).join(', ')}
      accessibilityRole="tab"
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.button, isSelected && styles.selectedButton, isOwnFloor && styles.ownButton]}
    >
      <Text allowFontScaling={false} numberOfLines={1} style={typography.heading}>
        {abbreviateFloorLabel(floor)}
      </Text>
      <View style={styles.countRow}>
        <User color={countColor} size={typography.caption.fontSize} />
        <Text allowFontScaling={false} style={[typography.caption, { color: countColor }]}>
          {memberCount}
        </Text>
      </View>
    </PressableScale>
  );
}

/** The floors from top to bottom, with the number of members on each. It only changes the view. */
export function FloorSwitcher({ scene, selectedFloor, ownLevel, onSelectFloor }) {
  const countsByFloorId = useMemberPositions(scene, (getPosition) =>
    countPositionsByFloor(scene.venueMap, listMemberPositions(scene, getPosition)),
  );
  const floors = [...scene.venueMap.floors].sort((floorA, floorB) => floorB.level - floorA.level);

  return (
    <View accessibilityLabel="Floors" accessibilityRole="tablist" style={styles.switcher}>
      <ScrollView
        alwaysBounceVertical={false}
        showsVerticalScrollIndicator={false}
        style={styles.list}
      >
        {floors.map((floor) => (
          <FloorButton
            key={floor.id}
            floor={floor}
            isOwnFloor={floor.level === ownLevel}
            isSelected={floor === selectedFloor}
            memberCount={countsByFloorId[floor.id]}
            onPress={() => onSelectFloor(floor)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  switcher: {
    ...shadows.floating,
    flexShrink: 1,
    maxHeight: 260,
    marginHorizontal: -spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  list: { borderRadius: sizes.touchTarget / 2 },
  button: {
    width: sizes.touchTarget,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selectedButton: { backgroundColor: colors.primary },
  countRow: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  ownButton: { borderWidth: 1.5, borderColor: colors.text },
});
