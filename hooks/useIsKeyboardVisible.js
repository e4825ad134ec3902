import { useKeyboardHeight } from './useKeyboardHeight.js';

export function useIsKeyboardVisible() {
  return useKeyboardHeight() > 0;
}
