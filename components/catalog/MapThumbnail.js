import { Image } from 'expo-image';
import MapIcon from 'lucide-react-native/icons/map';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices.js';
import { useStoreState } from '../../hooks/useStoreState.js';
import { colors } from '../../styles/colors.js';
import { radii } from '../../styles/spacing.js';

const CROP_POSITION = { left: '50%', top: '33%' };

/**
 * The picture of `map`, over an icon that shows while it loads or when `map` is null. With `size`
 * it is a rounded square; otherwise `style` sets its dimensions.
 */
export function MapThumbnail({ map, size, style }) {
  const { catalog } = useServices();
  // The URI changes between a local file and a URL when the map is installed or removed.
  const uri = useStoreState('maps', () => (map ? catalog.getThumbnailUri(map) : null));

  return (
    <View
      aria-hidden
      style={[styles.frame, size && [styles.square, { width: size, height: size }], style]}
    >
      <MapIcon color={colors.borderStrong} size={28} />
      {uri && (
        <Image
          contentFit="cover"
          contentPosition={CROP_POSITION}
          source={{ uri }}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceRaised,
  },
  square: { borderRadius: radii.thumbnail },
});
