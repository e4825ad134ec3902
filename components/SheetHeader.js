import X from 'lucide-react-native/icons/x';
import { StyleSheet, Text, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { spacing } from '../styles/spacing.js';
import { LIMITED_FONT_SCALE, typography } from '../styles/typography.js';
import { Heading } from './Heading.js';
import { IconButton } from './IconButton.js';

/** `subtitle` is a string or nested `Text` elements. */
export function SheetHeader({ title, subtitle, onClose }) {
  useAnnouncement(title);
  return (
    <View style={styles.header}>
      <View style={styles.textColumn}>
        <Heading style={typography.title}>{title}</Heading>
        {subtitle && (
          <Text
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            numberOfLines={2}
            style={typography.secondary}
          >
            {subtitle}
          </Text>
        )}
      </View>
      <IconButton accessibilityLabel="Close" icon={X} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screenMargin,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  textColumn: { flex: 1, gap: 2 },
});
