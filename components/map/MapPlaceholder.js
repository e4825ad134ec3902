import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../styles/spacing.js';
import { MapSuggestionCard } from '../catalog/MapSuggestionCard.js';
import { NoMapPrompt } from '../catalog/NoMapPrompt.js';

/** In place of a map: suggests the one that the group uses, or else the catalog. */
export function MapPlaceholder({ groupId, mapId, onBrowseCatalog }) {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      {mapId ? (
        <MapSuggestionCard groupId={groupId} mapId={mapId} onBrowseCatalog={onBrowseCatalog} />
      ) : (
        <NoMapPrompt onBrowseCatalog={onBrowseCatalog} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.screenMargin,
    paddingVertical: spacing.md,
  },
});
