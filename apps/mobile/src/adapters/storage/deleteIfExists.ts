import type { Directory, File } from 'expo-file-system';

/** `delete` throws when the path does not exist. */
export function deleteIfExists(path: File | Directory): void {
  if (path.exists) path.delete();
}
