import pLimit from 'p-limit';

import { ApiError } from '../api/apiError';
import type { MediaDownloader } from '../media';
import { throwIfCancelled } from './reportError';
import type { OutlinePhoto } from './reportOutline';
import type { GenerationControls } from './reportProgress';

const DOWNLOAD_CONCURRENCY = 4;

/** Downloads the print copies that are not on this phone, and returns the ids of those it cannot. */
export async function downloadPhotos(
  media: Pick<MediaDownloader, 'ensureLocalFile'>,
  photos: OutlinePhoto[],
  { signal, onProgress }: GenerationControls,
): Promise<Set<string>> {
  const remotePhotos = photos.filter((photo) => !photo.isLocal);
  const missingFileIds = new Set(remotePhotos.map((photo) => photo.fileId));
  const downloads = remotePhotos.filter((photo) => photo.sizeBytes !== null);
  let completedCount = 0;
  let isServerReachable = true;

  await pLimit(DOWNLOAD_CONCURRENCY).map(downloads, async ({ fileId }) => {
    // Otherwise each remaining photo would wait for its own timeout.
    if (!isServerReachable || signal?.aborted) return;
    onProgress?.({ stage: 'downloading', completedCount, totalCount: downloads.length });
    try {
      await media.ensureLocalFile(fileId);
      missingFileIds.delete(fileId);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (error.failure.kind === 'unreachable') isServerReachable = false;
    }
    completedCount += 1;
  });
  throwIfCancelled(signal);
  return missingFileIds;
}
