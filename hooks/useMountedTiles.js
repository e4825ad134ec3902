import { useCallback, useEffect, useReducer, useRef } from 'react';
import { PixelRatio } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { getTileKey, listFallbackTiles, listVisibleTiles } from '../geo/tiles.js';
import { useDeepEqual } from './useDeepEqual.js';

/**
 * Returns the tiles to mount, bottom first: the visible ones, over those of the previous level
 * until the visible ones have loaded. Call `handleTileLoad(tile)` for each that has.
 */
export function useMountedTiles(floor, snapshotStore) {
  const { width, height } = useSafeAreaFrame();
  const visibleTiles = useStore(
    snapshotStore,
    useDeepEqual((viewport) =>
      listVisibleTiles(floor, viewport, { width, height, pixelRatio: PixelRatio.get() }),
    ),
  );

  // Loads are counted in a ref, so that a new level costs one render instead of one for each tile.
  const progressRef = useRef({ loadedTiles: [], visibleTiles, hasFallback: false });
  const [, requestRender] = useReducer((renderCount) => renderCount + 1, 0);
  const fallbackTiles = listFallbackTiles(floor, visibleTiles, progressRef.current.loadedTiles);
  const tiles = [...fallbackTiles, ...visibleTiles];

  useEffect(() => {
    const mountedKeys = new Set(tiles.map(getTileKey));
    const { loadedTiles } = progressRef.current;
    progressRef.current = {
      loadedTiles: loadedTiles.filter((tile) => mountedKeys.has(getTileKey(tile))),
      visibleTiles,
      hasFallback: fallbackTiles.length > 0,
    };
  });

  const handleTileLoad = useCallback((loadedTile) => {
    const progress = progressRef.current;
    const loadedKeys = new Set(progress.loadedTiles.map(getTileKey));
    if (loadedKeys.has(getTileKey(loadedTile))) return;
    progress.loadedTiles.push(loadedTile);
    loadedKeys.add(getTileKey(loadedTile));
    const isLevelLoaded = progress.visibleTiles.every((tile) => loadedKeys.has(getTileKey(tile)));
    if (progress.hasFallback && isLevelLoaded) requestRender();
  }, []);

  return { tiles, handleTileLoad };
}
