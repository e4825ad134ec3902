import { useStoreState } from './useStoreState.js';

/** Returns the installed maps, ordered by name. */
export function useInstalledMaps() {
  const installedMapsById = useStoreState('maps', (state) => state.installedMapsById);
  return Object.values(installedMapsById).sort((first, second) =>
    first.name.localeCompare(second.name),
  );
}
