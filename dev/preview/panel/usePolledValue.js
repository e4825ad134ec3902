import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 500;

/** Returns the latest result of `getValue`, a stable function that may be asynchronous. */
export function usePolledValue(getValue, initialValue) {
  const [value, setValue] = useState(initialValue);

  useEffect(() => {
    async function updateValue() {
      try {
        setValue(await getValue());
      } catch (error) {
        console.warn('The preview panel could not update', error);
      }
    }

    updateValue();
    const timer = setInterval(updateValue, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [getValue]);

  return value;
}
