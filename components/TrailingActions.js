import { StyleSheet, View } from 'react-native';
import { useBottomPadding } from '../hooks/useBottomPadding.js';
import { spacing } from '../styles/spacing.js';

/** Rarely used buttons at the end of a `ScrollContent`. Unlike a `Footer`, they scroll with it. */
export function TrailingActions({ children }) {
  const paddingBottom = useBottomPadding();
  return <View style={[styles.actions, { paddingBottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  actions: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.md },
});
