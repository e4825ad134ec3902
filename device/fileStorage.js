import { Directory, File, Paths } from 'expo-file-system';

const TEMPORARY_SUFFIX = '.partial';

// expo-file-system has no error code for a full disk, and iOS localizes the message, so a failed
// write counts as `storage_full` when less than this is free.
const MIN_FREE_BYTES = 20_000_000;

/** Runs `writeFile` on a temporary file and then moves it, so `path` never holds a partial file. */
async function writeAtomically(path, writeFile) {
  const file = new File(Paths.document, path);
  const temporaryFile = new File(Paths.document, path + TEMPORARY_SUFFIX);
  try {
    file.parentDirectory.create({ idempotent: true, intermediates: true });
    await writeFile(temporaryFile);
    await temporaryFile.move(file, { overwrite: true });
    return file.size;
  } catch (error) {
    const isStorageFull = error.name !== 'AbortError' && Paths.availableDiskSpace < MIN_FREE_BYTES;
    if (temporaryFile.exists) {
      temporaryFile.delete();
    }
    if (isStorageFull) {
      const storageError = new Error(`No space left for ${path}`, { cause: error });
      throw Object.assign(storageError, { code: 'storage_full' });
    }
    throw error;
  }
}

/** Paths are relative to the document directory, whose absolute path changes on an iOS update. */
export function createFileStorageAdapter() {
  return {
    /** Resolves to the size of the file in bytes. */
    downloadFile: (url, path, { onProgress, signal } = {}) =>
      writeAtomically(path, (file) =>
        File.downloadFileAsync(url, file, {
          idempotent: true,
          onProgress: ({ bytesWritten }) => onProgress?.(bytesWritten),
          signal,
        }),
      ),
    async getFileSize(path) {
      const file = new File(Paths.document, path);
      return file.exists ? file.size : null;
    },
    readTextFile: async (path) => new File(Paths.document, path).text(),
    async writeTextFile(path, text) {
      await writeAtomically(path, (file) => file.write(text));
    },
    async listDirectory(path) {
      const directory = new Directory(Paths.document, path);
      return directory.exists ? directory.list().map(({ name }) => name) : [];
    },
    async removeDirectory(path) {
      const directory = new Directory(Paths.document, path);
      if (directory.exists) {
        directory.delete();
      }
    },
    getFileUri: (path) => Paths.join(Paths.document, path),
  };
}
