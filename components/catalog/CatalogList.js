import MapIcon from 'lucide-react-native/icons/map';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useBottomPadding } from '../../hooks/useBottomPadding.js';
import { useCatalogListing } from '../../hooks/useCatalogListing.js';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout.js';
import { colors } from '../../styles/colors.js';
import { spacing } from '../../styles/spacing.js';
import { formatCount } from '../../utils/countFormat.js';
import { CardList } from '../CardList.js';
import { EmptyState } from '../EmptyState.js';
import { LoadFailure } from '../LoadFailure.js';
import { OfflineBanner } from '../OfflineBanner.js';
import { SectionLabel } from '../SectionLabel.js';
import { SkeletonList } from '../SkeletonList.js';
import { CatalogCard } from './CatalogCard.js';

function getStatusText({ isSearching, hasNextPage, error, maps }) {
  if (isSearching) {
    return 'Searching…';
  }
  if (maps.length === 0) {
    return null;
  }
  return hasNextPage && !error ? `${maps.length}+ maps` : formatCount(maps.length, 'map');
}

function getEmptyStateProps(query, isOffline) {
  if (isOffline) {
    return {
      icon: WifiOff,
      title: query ? 'No installed map matches' : 'No maps installed',
      message: 'Go online to search the whole catalog. Installed maps work without a connection.',
    };
  }
  if (query) {
    return {
      icon: SearchX,
      title: 'No maps found',
      message: `Nothing matches “${query}”. Try the venue’s name or the nearest town.`,
    };
  }
  return {
    icon: MapIcon,
    title: 'No maps yet',
    message: 'Venue maps appear here once they’re published. Pull down to check again.',
  };
}

function CatalogListFooter({ listing, query, thumbnailSize }) {
  const { isSearching, isOffline, hasNextPage, error, maps, loadNextPage } = listing;
  if (isSearching) {
    return (
      <SkeletonList hasButton accessibilityLabel="Loading maps" thumbnailSize={thumbnailSize} />
    );
  }
  if (error) {
    return <LoadFailure error={error} onRetry={loadNextPage} title="Couldn’t load the catalog" />;
  }
  if (hasNextPage) {
    return <ActivityIndicator accessibilityLabel="Loading more maps" color={colors.primaryText} />;
  }
  return maps.length === 0 && <EmptyState {...getEmptyStateProps(query, isOffline)} />;
}

/** The maps that match `query`. Those for which `canUseMap` is true offer `onUse`. */
export function CatalogList({ query, canUseMap, onInstall, onRemove, onUse }) {
  const listing = useCatalogListing(query);
  const paddingBottom = useBottomPadding();
  const thumbnailSize = useIsNarrowLayout() ? 64 : 100;
  const statusText = getStatusText(listing);
  useAnnouncement(listing.isSearching ? null : (statusText ?? 'No maps'));

  return (
    <CardList
      contentStyle={{ paddingBottom }}
      data={listing.maps}
      ListFooterComponent={
        <CatalogListFooter listing={listing} query={query} thumbnailSize={thumbnailSize} />
      }
      ListFooterComponentStyle={styles.footer}
      ListHeaderComponent={
        <View style={styles.header}>
          <OfflineBanner message="Offline – installed maps only" style={styles.offlineBanner} />
          {statusText && <SectionLabel>{statusText}</SectionLabel>}
        </View>
      }
      onEndReached={listing.hasNextPage && !listing.error ? listing.loadNextPage : undefined}
      onRefresh={listing.reloadResults}
      renderItem={({ item: map }) => (
        <CatalogCard
          map={map}
          onInstall={onInstall}
          onRemove={onRemove}
          onUse={canUseMap(map) ? onUse : undefined}
          thumbnailSize={thumbnailSize}
        />
      )}
      testID="catalog-list"
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.sm },
  offlineBanner: { alignSelf: 'stretch' },
  footer: { flexGrow: 1 },
});
