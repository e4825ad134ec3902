import { act, renderHook } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';
import { createStore } from 'zustand';
import { useMountedTiles } from '../useMountedTiles.js';

const FLOOR = { widthPx: 8000, heightPx: 8000, tiles: { tileSize: 512, levelCount: 2 } };

/** Starts with level 1 loaded, then zooms in to level 0. */
function renderZoomedTiles() {
  const getScale = (level) => 1 / 2 ** level / PixelRatio.get();
  const store = createStore(() => ({ scale: getScale(1), offsetX: 0, offsetY: 0 }));
  const { result } = renderHook(() => useMountedTiles(FLOOR, store));
  const loadTiles = () => act(() => result.current.tiles.forEach(result.current.handleTileLoad));
  loadTiles();
  act(() => store.setState({ scale: getScale(0) }));
  return {
    loadTiles,
    listLevels: () => [...new Set(result.current.tiles.map((tile) => tile.level))],
  };
}

test('the previous level stays under the new one while it loads', () => {
  expect(renderZoomedTiles().listLevels()).toEqual([1, 0]);
});

test('the previous level is unmounted once the new one has loaded', () => {
  const { loadTiles, listLevels } = renderZoomedTiles();

  loadTiles();

  expect(listLevels()).toEqual([0]);
});
