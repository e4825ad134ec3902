import { AppError } from '../../utils/appError.js';
import { getFilePath, listFileUrls } from './mapFiles.js';

const PARALLEL_DOWNLOAD_COUNT = 4;

/**
 * Downloads the images of `venueMap` that are not on the device yet. It settles only when no
 * download is in flight, so that the caller can safely remove the directory.
 *
 * @param {{ onProgress: (receivedBytes: number) => void, signal: AbortSignal }} options
 */
export async function downloadMapFiles({ fileStorage, api }, venueMap, { onProgress, signal }) {
  const remainingUrls = listFileUrls(venueMap);
  let receivedBytes = 0;
  let firstError = null;

  async function downloadFile(url) {
    const path = getFilePath(venueMap, url);
    let fileBytes = 0;
    function setFileBytes(bytes) {
      receivedBytes += bytes - fileBytes;
      fileBytes = bytes;
      onProgress(receivedBytes);
    }
    const options = { onProgress: setFileBytes, signal };
    setFileBytes(
      (await fileStorage.getFileSize(path)) ||
        (await fileStorage.downloadFile(api.getAbsoluteUrl(url), path, options)),
    );
  }

  async function runWorker() {
    while (remainingUrls.length > 0 && !firstError && !signal.aborted) {
      await downloadFile(remainingUrls.shift()).catch((error) => {
        firstError ??= error;
      });
    }
  }

  await Promise.all(Array.from({ length: PARALLEL_DOWNLOAD_COUNT }, runWorker));
  if (signal.aborted) {
    throw new AppError('cancelled', `The download of map ${venueMap.id} was cancelled`);
  }
  if (firstError) {
    const code = firstError.code === 'storage_full' ? 'storage_full' : 'network_unavailable';
    throw new AppError(code, firstError.message);
  }
}
