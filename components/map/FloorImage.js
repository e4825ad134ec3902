import { Image } from 'expo-image';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { formatTileUrl } from '../../geo/tilePyramid.js';
import { getTileKey, getTileRect } from '../../geo/tiles.js';
import { useMountedTiles } from '../../hooks/useMountedTiles.js';
import { useServices } from '../../hooks/useServices.js';

function MapImage({ venueMap, url, rect, ...imageProps }) {
  const { maps } = useServices();
  const { left, top, right, bottom } = rect;
  return (
    <Image
      accessible={false}
      // By default the image is decoded at the size of its view, and blurs when zoomed in.
      allowDownscaling={false}
      // The files are local, and a memory cache would keep tiles that have left the screen.
      cachePolicy="none"
      contentFit="fill"
      source={{ uri: maps.getFileUri(venueMap, url) }}
      style={[styles.image, { left, top, width: right - left, height: bottom - top }]}
      {...imageProps}
    />
  );
}

const Tile = memo(function Tile({ venueMap, floor, level, column, row, onLoad }) {
  const tile = { level, column, row };
  return (
    <MapImage
      onLoad={() => onLoad(tile)}
      rect={getTileRect(floor, tile)}
      testID="map-tile"
      url={formatTileUrl(floor.tiles.urlTemplate, tile)}
      venueMap={venueMap}
    />
  );
});

function Tiles({ venueMap, floor, snapshotStore }) {
  const { tiles, handleTileLoad } = useMountedTiles(floor, snapshotStore);
  return tiles.map((tile) => (
    <Tile
      key={getTileKey(tile)}
      floor={floor}
      onLoad={handleTileLoad}
      venueMap={venueMap}
      {...tile}
    />
  ));
}

/** A floor's image, or its overview and visible tiles, laid out at one point per image pixel. */
export const FloorImage = memo(function FloorImage({ venueMap, floor, snapshotStore, onError }) {
  const rect = { left: 0, top: 0, right: floor.widthPx, bottom: floor.heightPx };
  return (
    <>
      <MapImage
        onError={() => onError(venueMap)}
        rect={rect}
        testID="map-image"
        url={floor.imageUrl}
        venueMap={venueMap}
      />
      {floor.tiles && <Tiles floor={floor} snapshotStore={snapshotStore} venueMap={venueMap} />}
    </>
  );
});

const styles = StyleSheet.create({
  image: { position: 'absolute' },
});
