import isDeepEqual from 'fast-deep-equal';
import { useRef } from 'react';

/**
 * Wraps `selector` so that it keeps returning the same object while its result is deeply equal.
 * React reads a store several times per render; `selector` runs once for each input.
 */
export function useDeepEqual(selector) {
  const cacheRef = useRef({});
  return (input) => {
    const cache = cacheRef.current;
    if (cache.input !== input || cache.selector !== selector) {
      const result = selector(input);
      const isUnchanged = isDeepEqual(cache.result, result);
      cacheRef.current = { input, selector, result: isUnchanged ? cache.result : result };
    }
    return cacheRef.current.result;
  };
}
