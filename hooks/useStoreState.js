import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from './useServices.js';

/**
 * Subscribes to `services.stores[storeName]`. Results are compared shallowly, so `selector` may
 * return a new array or object.
 */
export function useStoreState(storeName, selector) {
  return useStore(useServices().stores[storeName], useShallow(selector));
}
