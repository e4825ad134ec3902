import { FlatList, RefreshControl, StyleSheet } from 'react-native';
import { useAsyncAction } from '../hooks/useAsyncAction.js';
import { colors } from '../styles/colors.js';
import { spacing } from '../styles/spacing.js';

/** A `FlatList` of cards with pull to refresh. The spinner shows until `onRefresh` settles. */
export function CardList({ onRefresh, contentStyle, ...listProps }) {
  const refresh = useAsyncAction(onRefresh);
  return (
    <FlatList
      contentContainerStyle={[styles.content, contentStyle]}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={
        <RefreshControl
          colors={[colors.primaryText]}
          onRefresh={refresh.run}
          progressBackgroundColor={colors.surfaceRaised}
          refreshing={refresh.isPending}
          tintColor={colors.primaryText}
        />
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.screenMargin,
    paddingBottom: spacing.md,
  },
});
