import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout.js';
import { colors, shadows } from '../../styles/colors.js';
import { radii, spacing } from '../../styles/spacing.js';
import { LIMITED_FONT_SCALE, typography } from '../../styles/typography.js';
import { IconButton } from '../IconButton.js';
import { PressableScale } from '../PressableScale.js';
import { ShareStatusLabel } from '../sharing/ShareStatusLabel.js';

/** Back, the group's name with the user's sharing status and timer, and settings. */
export function MapTopBar({ group, isOverMap, onBack, onPressStatus, onOpenSettings }) {
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrowLayout();
  const variant = isOverMap ? 'floating' : 'raised';

  return (
    <View style={[styles.bar, { paddingTop: insets.top + spacing.xs }]}>
      <IconButton accessibilityLabel="Back" icon={ChevronLeft} onPress={onBack} variant={variant} />
      <PressableScale
        accessibilityHint="Opens the sharing options"
        onPress={onPressStatus}
        style={[styles.title, isNarrow && styles.narrowTitle, isOverMap && styles.floatingTitle]}
        testID="map-title"
      >
        <Text maxFontSizeMultiplier={LIMITED_FONT_SCALE} numberOfLines={1} style={styles.name}>
          {group.name}
        </Text>
        <ShareStatusLabel groupId={group.id} />
      </PressableScale>
      <IconButton
        accessibilityLabel="Group settings"
        icon={Settings}
        onPress={onOpenSettings}
        variant={variant}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingHorizontal: spacing.mapMargin,
    pointerEvents: 'box-none',
  },
  title: {
    minHeight: 52,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  narrowTitle: { minWidth: 160, paddingHorizontal: 10 },
  floatingTitle: { ...shadows.floating, backgroundColor: colors.background },
  name: { ...typography.heading, maxWidth: '100%', paddingHorizontal: spacing.xs },
});
