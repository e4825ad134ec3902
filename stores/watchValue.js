import { shallow } from 'zustand/vanilla/shallow';

/**
 * Calls `onChange(value, previousValue)` whenever an update of one of `sourceStores` changes the
 * result of `getValue`. Arrays and objects are compared by their elements.
 *
 * @returns {() => void} A function that unsubscribes.
 */
export function watchValue(sourceStores, getValue, onChange) {
  let value = getValue();

  function handleUpdate() {
    const previousValue = value;
    value = getValue();
    if (!shallow(value, previousValue)) {
      onChange(value, previousValue);
    }
  }

  const unsubscribers = sourceStores.map((store) => store.subscribe(handleUpdate));
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
