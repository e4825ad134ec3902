import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/spacing.js';
import { MapSuggestionCard } from '../catalog/MapSuggestionCard.js';
import { NoMapPrompt } from '../catalog/NoMapPrompt.js';

/**
 * In place of a map: suggests the one that the group uses, or else the catalog. `banners` scroll
 * with it, because at a large text size they can fill a small screen.
 */
export function MapPlaceholder({ groupId, mapId, banners, onBrowseCatalog }) {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      {banners}
      <View style={styles.prompt}>
        {mapId ? (
          <MapSuggestionCard groupId={groupId} mapId={mapId} onBrowseCatalog={onBrowseCatalog} />
        ) : (
          <NoMapPrompt onBrowseCatalog={onBrowseCatalog} />
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  prompt: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.screenMargin,
    paddingVertical: spacing.md,
  },
});
