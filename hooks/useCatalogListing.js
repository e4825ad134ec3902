import { normalizeSearchText } from '../utils/text.js';
import { useCatalogSearch } from './useCatalogSearch.js';
import { useInstalledMaps } from './useInstalledMaps.js';
import { useStoreState } from './useStoreState.js';

function matchesQuery(map, query) {
  const mapText = normalizeSearchText(`${map.name} ${map.placeName}`);
  return normalizeSearchText(query)
    .split(' ')
    .every((word) => mapText.includes(word));
}

/**
 * Extends `useCatalogSearch` with the installed maps that match `query` and that the server did not
 * list, because it is unreachable or they have left the catalog.
 */
export function useCatalogListing(query) {
  const isOffline = useStoreState('connection', (state) => state.isOffline);
  const search = useCatalogSearch(query, !isOffline);
  const unlistedMaps = useInstalledMaps().filter(
    (map) => matchesQuery(map, query) && !search.maps.some(({ id }) => id === map.id),
  );
  const isComplete = !search.isSearching && (!search.hasNextPage || search.error !== null);

  return {
    ...search,
    isOffline,
    maps: isComplete ? [...search.maps, ...unlistedMaps] : search.maps,
  };
}
