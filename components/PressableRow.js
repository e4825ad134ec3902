import { Pressable, StyleSheet } from 'react-native';
import { colors } from '../styles/colors.js';
import { surfaces } from '../styles/surfaces.js';

/** A full-width list row that is highlighted while pressed or selected. */
export function PressableRow({ isSelected = false, style, ...pressableProps }) {
  return (
    <Pressable
      accessibilityRole="button"
      style={({ pressed }) => [
        surfaces.row,
        pressed && styles.pressedRow,
        isSelected && styles.selectedRow,
        style,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressedRow: { backgroundColor: colors.surfaceRaised },
  selectedRow: { backgroundColor: colors.surfaceSelected },
});
