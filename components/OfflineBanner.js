import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, Text, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useStoreState } from '../hooks/useStoreState.js';
import { colors, shadows } from '../styles/colors.js';
import { radii, sizes, spacing } from '../styles/spacing.js';
import { LIMITED_FONT_SCALE, typography } from '../styles/typography.js';

/** Renders nothing while the server is reachable. */
export function OfflineBanner({ message = 'Offline – positions may be old', style }) {
  const isOffline = useStoreState('connection', (state) => state.isOffline);
  useAnnouncement(isOffline ? message : null);
  if (!isOffline) {
    return null;
  }

  return (
    <View accessible accessibilityRole="alert" style={[styles.banner, style]}>
      <WifiOff color={colors.textOnLight} size={sizes.smallIcon} />
      <Text maxFontSizeMultiplier={LIMITED_FONT_SCALE} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    ...shadows.floating,
    minHeight: 40,
    flexDirection: 'row',
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.warning,
  },
  message: { ...typography.secondaryStrong, flexShrink: 1, color: colors.textOnLight },
});
