import { omitKeys } from '../utils/objects.js';

/** Sets `state[field][key]` without mutating the previous state. */
export function setEntry(store, field, key, value) {
  store.setState((state) => ({ [field]: { ...state[field], [key]: value } }));
}

/** Removes `state[field][key]`; subscribers are not notified when it is absent. */
export function removeEntry(store, field, key) {
  store.setState((state) =>
    key in state[field] ? { [field]: omitKeys(state[field], [key]) } : state,
  );
}
