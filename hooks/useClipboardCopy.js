import { useEffect, useState } from 'react';
import { durations } from '../styles/motion.js';
import { useAsyncAction } from './useAsyncAction.js';
import { useServices } from './useServices.js';

/** Returns the `useAsyncAction` that copies `text`, and `isCopied`, which is true briefly after it. */
export function useClipboardCopy(text) {
  const { system } = useServices().device;
  const [isCopied, setIsCopied] = useState(false);
  const copy = useAsyncAction(async () => {
    await system.copyText(text);
    setIsCopied(true);
  });

  useEffect(() => {
    if (!isCopied) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setIsCopied(false), durations.confirmationVisible);
    return () => clearTimeout(timeoutId);
  }, [isCopied]);

  return { ...copy, isCopied };
}
