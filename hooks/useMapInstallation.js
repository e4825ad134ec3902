import { useStoreState } from './useStoreState.js';

/**
 * Returns the state of `map` on this phone. `download` is set only while one is running, and
 * `error` only after one has failed.
 */
export function useMapInstallation(map) {
  return useStoreState('maps', (state) => {
    const installedMap = state.installedMapsById[map?.id];
    const download = state.downloadsById[map?.id];
    return {
      isInstalled: installedMap !== undefined,
      hasUpdate: installedMap !== undefined && installedMap.version < map.version,
      download: download?.status === 'downloading' ? download : null,
      error: download?.status === 'failed' ? download.error : null,
    };
  });
}
