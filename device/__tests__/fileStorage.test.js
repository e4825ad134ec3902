import { File, Paths } from 'expo-file-system';
import { createFileStorageAdapter } from '../fileStorage.js';

// These tests run on the in-memory file system that expo-file-system provides for Jest.

const URL = 'https://hereabouts.example.com/img/larkfield/1/thumbnail.webp';
const DIRECTORY_PATH = 'maps/larkfield/1';
const FILE_PATH = `${DIRECTORY_PATH}/thumbnail.webp`;

const adapter = createFileStorageAdapter();

function mockDownload({ content, error }) {
  return jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, file, options) => {
    file.write(content);
    options.onProgress({ bytesWritten: content.length, totalBytes: -1 });
    if (error) {
      throw error;
    }
  });
}

afterEach(async () => {
  jest.restoreAllMocks();
  await adapter.removeDirectory('maps');
});

describe('downloadFile', () => {
  test('stores the file in new directories and resolves to its size', async () => {
    mockDownload({ content: 'image' });

    expect(await adapter.downloadFile(URL, FILE_PATH)).toBe(5);
    expect(await adapter.listDirectory(DIRECTORY_PATH)).toEqual(['thumbnail.webp']);
  });

  test('leaves the path empty while the download runs', async () => {
    mockDownload({ content: 'image' });
    const onProgress = jest.fn(() => adapter.getFileSize(FILE_PATH));

    await adapter.downloadFile(URL, FILE_PATH, { onProgress });

    expect(onProgress).toHaveBeenCalledWith(5);
    expect(await onProgress.mock.results[0].value).toBeNull();
  });

  test('passes the abort signal on', async () => {
    const downloadFileAsync = mockDownload({ content: 'image' });
    const { signal } = new AbortController();

    await adapter.downloadFile(URL, FILE_PATH, { signal });

    expect(downloadFileAsync.mock.lastCall[2].signal).toBe(signal);
  });

  test('removes the partial file of a failed download', async () => {
    mockDownload({ content: 'ima', error: new Error('Connection reset') });

    await expect(adapter.downloadFile(URL, FILE_PATH)).rejects.toThrow('Connection reset');
    expect(await adapter.listDirectory(DIRECTORY_PATH)).toEqual([]);
  });

  test('reports a failure on a full disk as storage_full', async () => {
    mockDownload({ content: 'ima', error: new Error('Kein Speicherplatz') });
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(4096);

    await expect(adapter.downloadFile(URL, FILE_PATH)).rejects.toMatchObject({
      code: 'storage_full',
    });
  });
});

test('writeTextFile replaces an existing file', async () => {
  await adapter.writeTextFile(FILE_PATH, 'old');
  await adapter.writeTextFile(FILE_PATH, 'new');

  expect(await adapter.readTextFile(FILE_PATH)).toBe('new');
});

test('listDirectory includes subdirectories', async () => {
  await adapter.writeTextFile(FILE_PATH, 'text');

  expect(await adapter.listDirectory('maps')).toEqual(['larkfield']);
});

test('listDirectory is empty for a missing directory', async () => {
  expect(await adapter.listDirectory('missing')).toEqual([]);
});

test('removeDirectory removes nested files', async () => {
  await adapter.writeTextFile(FILE_PATH, 'text');

  await adapter.removeDirectory('maps/larkfield');

  expect(await adapter.getFileSize(FILE_PATH)).toBeNull();
});

test('getFileUri resolves a path against the document directory', () => {
  expect(adapter.getFileUri(FILE_PATH)).toBe(Paths.document.uri + FILE_PATH);
});
