import { Mutex } from 'async-mutex';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileSharing, OutgoingFile } from '../services';
import { hasErrorCode } from './errorCode';
import { deleteIfExists } from './storage/deleteIfExists';

async function saveToPickedDirectory(file: OutgoingFile): Promise<'saved' | 'cancelled'> {
  try {
    const directory = await Directory.pickDirectoryAsync();
    const bytes = await new File(file.uri).bytes();
    directory.createFile(file.fileName, file.contentType).write(bytes);
    return 'saved';
  } catch (error) {
    if (hasErrorCode(error, 'ERR_PICKER_CANCELLED')) return 'cancelled';
    throw error;
  }
}

export function createFileSharing(): FileSharing {
  // The receiving app can read a copy after the sheet closes, so copies stay until the next launch.
  const copiesDirectory = new Directory(Paths.cache, 'shared');
  deleteIfExists(copiesDirectory);
  // Android rejects a share while another is open.
  const mutex = new Mutex();

  async function shareFile({ uri, fileName, contentType }: OutgoingFile): Promise<void> {
    if (mutex.isLocked()) return;
    await mutex.runExclusive(async () => {
      // The recipient sees the name that the file has on disk.
      const directory = new Directory(copiesDirectory, randomUUID());
      directory.create({ intermediates: true });
      const copy = new File(directory, fileName);
      await new File(uri).copy(copy);
      await shareAsync(copy.uri, { mimeType: contentType, dialogTitle: fileName });
    });
  }

  return {
    shareFile,
    async saveFile(file) {
      if (Platform.OS === 'android') return saveToPickedDirectory(file);
      // iOS offers "Save to Files" in the share sheet, and does not say what the user chose.
      await shareFile(file);
      return 'unknown';
    },
  };
}
