import { StyleSheet, Text, View } from 'react-native';
import { spacing } from '../styles/spacing.js';
import { typography } from '../styles/typography.js';
import { Heading } from './Heading.js';
import { IconBadge } from './IconBadge.js';

/**
 * Explains why there is no content, below an `icon` or an `illustration` element. `children` are
 * the buttons for the next step.
 */
export function EmptyState({ icon, illustration, title, message, style, children }) {
  return (
    <View style={[styles.container, style]}>
      {icon ? <IconBadge icon={icon} /> : illustration}
      <View style={styles.textColumn}>
        <Heading style={styles.title}>{title}</Heading>
        <Text style={styles.message}>{message}</Text>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const MAX_CONTENT_WIDTH = 320;

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
  textColumn: { maxWidth: MAX_CONTENT_WIDTH, gap: spacing.sm },
  title: { ...typography.title, textAlign: 'center' },
  message: { ...typography.bodyMuted, textAlign: 'center' },
  actions: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, gap: spacing.md, marginTop: spacing.xs },
});
