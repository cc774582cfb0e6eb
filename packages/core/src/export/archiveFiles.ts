import { getReportReference } from '../report/reportNames';
import { toFileNamePart } from '../text/toFileNamePart';
import type { ProjectSnapshot, SnapshotEntry, SnapshotFile } from './projectSnapshot';

/** Windows limits a whole path to 260 characters, the directory that it is unpacked to included. */
const MAX_TITLE_BYTES = 80;

export interface ArchiveFile {
  fileId: string;
  /** The file's path inside the archive. */
  path: string;
  /** Undefined while the file's row has not reached this phone. */
  file: SnapshotFile | undefined;
}

/** `entryNumber` is padded so that file managers sort the names in the diary's order. */
function getEntryStem({ localDate, entryNumber, title }: SnapshotEntry): string {
  const name = `${String(entryNumber).padStart(5, '0')} ${toFileNamePart(title ?? '', MAX_TITLE_BYTES)}`;
  return `media/${localDate}/${name.trim()}`;
}

/** Names every recording, photo and report. No name depends on a title to be unique. */
export function listArchiveFiles({ entries, reports, filesById }: ProjectSnapshot): ArchiveFile[] {
  const archiveFiles: ArchiveFile[] = [];
  function addFile(fileId: string, stem: string, defaultExtension: string): void {
    const file = filesById.get(fileId);
    archiveFiles.push({ fileId, path: `${stem}.${file?.extension ?? defaultExtension}`, file });
  }

  for (const entry of entries) {
    const stem = getEntryStem(entry);
    for (const [index, clip] of entry.clips.entries()) {
      addFile(clip.fileId, `${stem} - recording ${index + 1}`, 'm4a');
    }
    for (const [index, { originalFileId, annotatedFileId }] of entry.photos.entries()) {
      addFile(originalFileId, `${stem} - photo ${index + 1}`, 'jpg');
      if (annotatedFileId)
        addFile(annotatedFileId, `${stem} - photo ${index + 1} marked up`, 'jpg');
    }
  }
  for (const { id, fromDate, title, fileIds } of reports) {
    const stem = `reports/${fromDate} ${getReportReference(id)} ${toFileNamePart(title, MAX_TITLE_BYTES)}`;
    for (const [index, fileId] of fileIds.entries()) {
      addFile(fileId, fileIds.length > 1 ? `${stem} - volume ${index + 1}` : stem, 'pdf');
    }
  }
  return archiveFiles;
}
