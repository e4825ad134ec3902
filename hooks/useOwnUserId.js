import { useStoreState } from './useStoreState.js';

export function useOwnUserId() {
  return useStoreState('session', (state) => state.user?.id);
}
