import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../styles/spacing.js';
import { typography } from '../styles/typography.js';
import { Heading } from './Heading.js';
import { IconButton } from './IconButton.js';

/** The top bar. Without `onBack` it has the large title of a root screen. */
export function ScreenHeader({ title, onBack, children }) {
  return (
    <View style={styles.header}>
      {onBack && <IconButton accessibilityLabel="Back" icon={ChevronLeft} onPress={onBack} />}
      {title && <Heading style={onBack ? styles.title : styles.rootTitle}>{title}</Heading>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screenMargin,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  title: { ...typography.title, flex: 1, marginLeft: spacing.xs },
  rootTitle: { ...typography.display, flex: 1 },
});
