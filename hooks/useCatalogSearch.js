import { useCallback, useEffect, useRef, useState } from 'react';
import { useServices } from './useServices.js';

const DEBOUNCE_DELAY_MS = 300;
const PAGE_SIZE = 20;

/** An import between two requests shifts the pages, so `page` can repeat a loaded map. */
function appendPage(loadedMaps, page) {
  const loadedIds = new Set(loadedMaps.map((map) => map.id));
  return [...loadedMaps, ...page.filter((map) => !loadedIds.has(map.id))];
}

/**
 * Searches the server's catalog for `query`, debounced and page by page. A new request aborts the
 * previous one, so a late reply never replaces newer results.
 */
export function useCatalogSearch(query, isEnabled) {
  const { catalog } = useServices();
  const abortControllerRef = useRef(null);
  const [result, setResult] = useState(null);

  const loadPage = useCallback(
    async (offset, loadedMaps) => {
      abortControllerRef.current?.abort();
      abortControllerRef.current = new AbortController();
      const { signal } = abortControllerRef.current;
      let nextResult;
      try {
        const page = await catalog.searchMaps({ query, limit: PAGE_SIZE, offset, signal });
        const nextOffset = page.length === PAGE_SIZE ? offset + PAGE_SIZE : null;
        nextResult = { maps: appendPage(loadedMaps, page), nextOffset, error: null };
      } catch (error) {
        nextResult = { maps: loadedMaps, nextOffset: offset, error };
      }
      if (!signal.aborted) {
        setResult(nextResult);
      }
    },
    [catalog, query],
  );

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const timeoutId = setTimeout(() => loadPage(0, []), query === '' ? 0 : DEBOUNCE_DELAY_MS);
    return () => {
      clearTimeout(timeoutId);
      abortControllerRef.current?.abort();
      setResult(null);
    };
  }, [isEnabled, loadPage, query]);

  return {
    maps: result?.maps ?? [],
    error: result?.error ?? null,
    isSearching: isEnabled && result === null,
    hasNextPage: result !== null && result.nextOffset !== null,
    /** After an error, this repeats the failed request. */
    loadNextPage: () => loadPage(result.nextOffset, result.maps),
    reloadResults: async () => isEnabled && loadPage(0, []),
  };
}
