import isDeepEqual from 'fast-deep-equal';
import { useRef } from 'react';

/** Wraps `selector` so that it keeps returning the same object while its result is deeply equal. */
export function useDeepEqual(selector) {
  const resultRef = useRef(undefined);
  return (input) => {
    const result = selector(input);
    if (!isDeepEqual(resultRef.current, result)) resultRef.current = result;
    return resultRef.current;
  };
}
