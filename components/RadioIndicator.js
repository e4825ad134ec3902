import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { colors } from '../styles/colors.js';
import { radii, sizes } from '../styles/spacing.js';

/** The mark of a radio row. The row itself carries the role and the checked state. */
export function RadioIndicator({ isSelected }) {
  return (
    <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
      {isSelected && <Check color={colors.text} size={sizes.smallIcon} strokeWidth={3} />}
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.borderStrong,
    borderRadius: radii.pill,
  },
  selectedIndicator: { borderColor: colors.primary, backgroundColor: colors.primary },
});
