import { StyleSheet, Text, View } from 'react-native';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout.js';
import { useMapUsers } from '../../hooks/useMapUsers.js';
import { colors } from '../../styles/colors.js';
import { spacing } from '../../styles/spacing.js';
import { surfaces } from '../../styles/surfaces.js';
import { typography } from '../../styles/typography.js';
import { formatMapPlace } from '../../utils/mapFormat.js';
import { AvatarStack } from '../AvatarStack.js';
import { PressableScale } from '../PressableScale.js';
import { RadioIndicator } from '../RadioIndicator.js';
import { MapThumbnail } from './MapThumbnail.js';

function getSubtitle(map, userCount) {
  if (userCount === 0) {
    return formatMapPlace(map);
  }
  return userCount === 1 ? '1 friend uses it' : `${userCount} friends use it`;
}

export function MapOption({ groupId, map, isSelected, onPress }) {
  const isNarrow = useIsNarrowLayout();
  const users = useMapUsers(groupId, map.id);
  const subtitle = getSubtitle(map, users.length);

  return (
    <PressableScale
      accessibilityLabel={`${map.name}, ${subtitle}`}
      accessibilityRole="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <MapThumbnail map={map} size={isNarrow ? 52 : 68} />
      <View style={styles.textColumn}>
        <Text style={typography.heading}>{map.name}</Text>
        <View style={styles.subtitleRow}>
          {users.length > 0 && !isNarrow && (
            <AvatarStack
              members={users}
              ringColor={isSelected ? colors.surfaceSelected : colors.surface}
              size={30}
            />
          )}
          <Text style={[styles.subtitle, isSelected && styles.selectedSubtitle]}>{subtitle}</Text>
        </View>
      </View>
      <RadioIndicator isSelected={isSelected} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  option: {
    ...surfaces.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 10,
    paddingRight: spacing.lg,
  },
  selectedOption: {
    padding: 9,
    paddingRight: spacing.lg - 1,
    borderWidth: 2,
    borderColor: colors.borderFocus,
    backgroundColor: colors.surfaceSelected,
  },
  textColumn: { flex: 1, gap: spacing.xs },
  subtitleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  subtitle: { ...typography.secondary, flexShrink: 1 },
  selectedSubtitle: { color: colors.text },
});
