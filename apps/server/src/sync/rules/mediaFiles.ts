import type { MediaFile } from '@sitelog/protocol';

import { isFileOnDisk } from '../../media/mediaFiles';
import { addStorageUsage } from '../../media/storageUsage';
import type { CreateRule, RuleContext } from './createRule';

/**
 * A new file has no `uploadedAt`, unless a restore lost its row and left its bytes. Those are
 * adopted, because the phone that replays the row may no longer hold the file.
 */
export async function loadMediaFileRule(
  { transaction, batch, mediaDirectory, receivedAt, hasReplays }: RuleContext,
  newFiles: MediaFile[],
): Promise<CreateRule<MediaFile>> {
  const onDiskIds = new Set<string>();
  for (const file of hasReplays ? newFiles : []) {
    if (await isFileOnDisk(mediaDirectory, batch.user.id, file)) onDiskIds.add(file.id);
  }
  let adoptedBytes = 0;

  return {
    acceptRow(file) {
      const isOnDisk = onDiskIds.has(file.id);
      if (isOnDisk) adoptedBytes += file.sizeBytes;
      return Object.assign(file, { uploadedAt: isOnDisk ? receivedAt : null });
    },
    finish: () => addStorageUsage(transaction, batch.user.id, adoptedBytes),
  };
}
