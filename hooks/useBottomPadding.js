import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../styles/spacing.js';

/** Returns the padding that keeps the lowest control clear of the home indicator or screen edge. */
export function useBottomPadding() {
  return Math.max(useSafeAreaInsets().bottom + spacing.xs, spacing.lg);
}
