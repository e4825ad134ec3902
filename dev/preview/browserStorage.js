import { createStore, delMany, entries, set } from 'idb-keyval';
import { createFakeFileStorageAdapter } from '../fakes/fileStorage.js';

/** A `keyValueStorage` or `secureStorage` that survives a reload. */
export function createBrowserStorageAdapter(namespace) {
  return {
    getItem: async (key) => localStorage.getItem(`${namespace}/${key}`),
    setItem: async (key, value) => localStorage.setItem(`${namespace}/${key}`, value),
    removeItem: async (key) => localStorage.removeItem(`${namespace}/${key}`),
  };
}

/** The fake `fileStorage`, with a copy of each file in IndexedDB so that it survives a reload. */
export async function loadBrowserFileStorageAdapter(namespace) {
  const database = createStore(namespace, 'files');
  const blobsByPath = new Map(await entries(database));
  const urisByBlob = new WeakMap();
  const adapter = createFakeFileStorageAdapter(blobsByPath);
  const persistFile = (path) => set(path, blobsByPath.get(path), database);

  return {
    ...adapter,
    async downloadFile(url, path, options) {
      const sizeBytes = await adapter.downloadFile(url, path, options);
      await persistFile(path);
      return sizeBytes;
    },
    async writeTextFile(path, text) {
      await adapter.writeTextFile(path, text);
      await persistFile(path);
    },
    async removeDirectory(directoryPath) {
      const previousPaths = adapter.listFilePaths();
      await adapter.removeDirectory(directoryPath);
      const removedPaths = previousPaths.filter((path) => !blobsByPath.has(path));
      await delMany(removedPaths, database);
    },
    getFileUri(path) {
      const blob = blobsByPath.get(path);
      if (!blob) {
        return adapter.getFileUri(path);
      }
      if (!urisByBlob.has(blob)) {
        urisByBlob.set(blob, URL.createObjectURL(blob));
      }
      return urisByBlob.get(blob);
    },
  };
}
