async function fetchBlob(url, { onProgress, signal }) {
  const response = await fetch(url, { signal });
  if (!response.ok) {
    throw new Error(`GET ${url} returned status ${response.status}`);
  }
  const reader = response.body.getReader();
  const chunks = [];
  let receivedBytes = 0;
  for (let result = await reader.read(); !result.done; result = await reader.read()) {
    chunks.push(result.value);
    receivedBytes += result.value.length;
    onProgress?.(receivedBytes);
    signal?.throwIfAborted();
  }
  return new Blob(chunks, { type: response.headers.get('Content-Type') ?? '' });
}

/**
 * Keeps files in memory, and downloads them over real HTTP.
 * @param {Map<string, Blob>} [blobsByPath]
 */
export function createFakeFileStorageAdapter(blobsByPath = new Map()) {
  const downloadedUrls = [];
  let capacityBytes = Infinity;

  function storeBlob(path, blob) {
    const usedBytes = [...blobsByPath.values()].reduce((sum, { size }) => sum + size, 0);
    if (usedBytes + blob.size > capacityBytes) {
      throw Object.assign(new Error(`No space left for ${path}`), { code: 'storage_full' });
    }
    blobsByPath.set(path, blob);
  }

  function listDescendantPaths(directoryPath) {
    return [...blobsByPath.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
  }

  return {
    async downloadFile(url, path, options = {}) {
      const blob = await fetchBlob(url, options);
      storeBlob(path, blob);
      downloadedUrls.push(url);
      return blob.size;
    },
    getFileSize: async (path) => blobsByPath.get(path)?.size ?? null,
    async readTextFile(path) {
      if (!blobsByPath.has(path)) {
        throw new Error(`File ${path} does not exist`);
      }
      return blobsByPath.get(path).text();
    },
    writeTextFile: async (path, text) => storeBlob(path, new Blob([text])),
    async listDirectory(directoryPath) {
      const names = listDescendantPaths(directoryPath).map(
        (path) => path.slice(directoryPath.length + 1).split('/')[0],
      );
      return [...new Set(names)];
    },
    async removeDirectory(directoryPath) {
      listDescendantPaths(directoryPath).forEach((path) => blobsByPath.delete(path));
    },
    getFileUri: (path) => `file:///documents/${path}`,

    setCapacityBytes(nextCapacityBytes) {
      capacityBytes = nextCapacityBytes;
    },
    removeFile: (path) => blobsByPath.delete(path),
    listFilePaths: () => [...blobsByPath.keys()],
    getDownloadedUrls: () => [...downloadedUrls],
  };
}
