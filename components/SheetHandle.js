import { StyleSheet, View } from 'react-native';
import { colors } from '../styles/colors.js';
import { radii, spacing } from '../styles/spacing.js';

export function SheetHandle() {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  handle: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
});
