import { Mutex } from 'async-mutex';
import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileSharing, OutgoingFile } from '../services';
import { hasErrorCode } from './errorCode';
import { deleteIfExists } from './storage/deleteIfExists';

const COPY_CHUNK_BYTES = 4 * 1024 * 1024;

/**
 * `File.copy` deletes a document before it writes to it, and a document's handle does not keep its
 * descriptor from the garbage collector. Each chunk is therefore a write of its own.
 */
async function copyToDocument(source: File, document: File): Promise<void> {
  const sizeBytes = source.size;
  const handle = source.open(FileMode.ReadOnly);
  try {
    for (let offset = 0; offset < sizeBytes; offset += COPY_CHUNK_BYTES) {
      document.write(handle.readBytes(COPY_CHUNK_BYTES), { append: offset > 0 });
      // The calls are synchronous, so only a timer lets the screen draw.
      await new Promise((resolve) => setTimeout(resolve, 0));
    }
    // A provider that ignores the append mode keeps only the last chunk.
    if (document.size !== sizeBytes) {
      throw new Error(`document size ${document.size} differs from source size ${sizeBytes}`);
    }
  } catch (error) {
    deleteIfExists(document);
    throw error;
  } finally {
    handle.close();
  }
}

async function saveToPickedDirectory(file: OutgoingFile): Promise<'saved' | 'cancelled'> {
  try {
    const directory = await Directory.pickDirectoryAsync();
    await copyToDocument(new File(file.uri), directory.createFile(file.fileName, file.contentType));
    return 'saved';
  } catch (error) {
    if (hasErrorCode(error, 'ERR_PICKER_CANCELLED')) return 'cancelled';
    throw error;
  }
}

/** The recipient sees the name that the file has on disk. */
async function createNamedCopy(source: File, directory: Directory, name: string): Promise<File> {
  directory.create({ intermediates: true });
  // The library leaves brackets in a name unescaped, and Android rejects such a URI.
  const copy = new File(directory.uri + encodeURIComponent(name));
  try {
    await source.copy(copy);
    return copy;
  } catch (error) {
    deleteIfExists(directory);
    throw error;
  }
}

export function createFileSharing(): FileSharing {
  // The receiving app can read a copy after the sheet closes, so copies stay until the next launch.
  const copiesDirectory = new Directory(Paths.cache, 'shared');
  deleteIfExists(copiesDirectory);
  // Android rejects a share while another is open.
  const mutex = new Mutex();
  const copies = new Map<string, File>();

  /** An export can be gigabytes large, so sharing it again reuses its copy. */
  async function getCopy({ uri, fileName }: OutgoingFile): Promise<File> {
    const source = new File(uri);
    const key = JSON.stringify([uri, fileName, source.size, source.lastModified]);
    const earlierCopy = copies.get(key);
    if (earlierCopy?.exists) return earlierCopy;
    const copy = await createNamedCopy(
      source,
      new Directory(copiesDirectory, randomUUID()),
      fileName,
    );
    copies.set(key, copy);
    return copy;
  }

  async function shareFile(file: OutgoingFile): Promise<void> {
    if (mutex.isLocked()) return;
    await mutex.runExclusive(async () => {
      const copy = await getCopy(file);
      await shareAsync(copy.uri, { mimeType: file.contentType, dialogTitle: file.fileName });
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
