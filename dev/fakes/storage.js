/** Serves as both `secureStorage` and `keyValueStorage`. */
export function createFakeStorageAdapter() {
  const valuesByKey = new Map();

  return {
    getItem: async (key) => valuesByKey.get(key) ?? null,
    async setItem(key, value) {
      valuesByKey.set(key, value);
    },
    async removeItem(key) {
      valuesByKey.delete(key);
    },

    getEntries: () => Object.fromEntries(valuesByKey),
  };
}
