import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout.js';
import { spacing } from '../../styles/spacing.js';
import { Button } from '../Button.js';

/** The Create and Join buttons, side by side unless `isStacked` or their labels do not fit. */
export function GroupListActions({ isStacked, onCreate, onJoin }) {
  const hasIcons = !useIsNarrowLayout() || isStacked;

  return (
    <View style={isStacked ? styles.column : styles.row}>
      <Button
        icon={hasIcons ? Plus : undefined}
        label="Create group"
        onPress={onCreate}
        style={styles.button}
      />
      <Button
        icon={hasIcons ? ScanLine : undefined}
        label="Join group"
        onPress={onJoin}
        style={styles.button}
        variant="secondary"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
