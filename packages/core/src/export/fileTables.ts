import { getReportReference } from '../report/reportNames';
import type { ArchiveFile } from './archiveFiles';
import type { MissingReason } from './collectFiles';
import { createTable, formatTimestamp, type Columns, type CsvTable } from './csvTable';
import { ENTRY_KEY_COLUMNS } from './entryTables';
import type { ProjectSnapshot } from './projectSnapshot';

const MISSING_REASON_TEXTS: Record<MissingReason, string> = {
  not_uploaded: 'Not yet uploaded by the phone that made it',
  not_downloaded: 'On the server, and could not be downloaded',
  damaged: 'The copy on this phone is lost or damaged',
};

function createMissingFileTable(
  archiveFiles: ArchiveFile[],
  missingReasons: Map<string, MissingReason>,
): CsvTable {
  const rows = archiveFiles.flatMap((archiveFile) => {
    const reason = missingReasons.get(archiveFile.fileId);
    return reason ? [{ ...archiveFile, reason }] : [];
  });
  return createTable(
    'missing-files',
    {
      File: ({ path }) => path,
      Reason: ({ reason }) => MISSING_REASON_TEXTS[reason],
      'Size (bytes)': ({ file }) => file?.sizeBytes,
      'SHA-256': ({ file }) => file?.sha256,
    },
    rows,
  );
}

/** Returns the tables that link rows to the archive's files. */
export function createFileTables(
  { entries, reports }: ProjectSnapshot,
  archiveFiles: ArchiveFile[],
  missingReasons: Map<string, MissingReason>,
): CsvTable[] {
  const paths = new Map(archiveFiles.map(({ fileId, path }) => [fileId, path]));
  const fileColumns: Columns<{ fileId: string }> = {
    File: ({ fileId }) => paths.get(fileId),
    'File included': ({ fileId }) => !missingReasons.has(fileId),
  };

  const photoTable = createTable(
    'photos',
    {
      ...ENTRY_KEY_COLUMNS,
      Caption: ({ photo }) => photo.caption,
      'Taken (site time)': ({ entry, photo }) => formatTimestamp(photo.takenAt, entry.tzOffsetMin),
      'Added later (site time)': ({ entry, photo }) =>
        formatTimestamp(photo.addedAt, entry.tzOffsetMin),
      'From photo library': ({ photo }) => photo.isImported,
      'Width (px)': ({ photo }) => photo.width,
      'Height (px)': ({ photo }) => photo.height,
      ...fileColumns,
      'Marked-up file': ({ photo }) => paths.get(photo.annotatedFileId ?? ''),
      'Marked-up file included': ({ photo: { annotatedFileId } }) =>
        annotatedFileId && !missingReasons.has(annotatedFileId),
      'Entry ID': ({ entry }) => entry.id,
    },
    entries.flatMap((entry) =>
      entry.photos.map((photo) => ({ entry, photo, fileId: photo.originalFileId })),
    ),
  );
  const clipTable = createTable(
    'recordings',
    {
      ...ENTRY_KEY_COLUMNS,
      'Duration (s)': ({ durationSec }) => durationSec,
      ...fileColumns,
      'Entry ID': ({ entry }) => entry.id,
    },
    entries.flatMap((entry) => entry.clips.map((clip) => ({ ...clip, entry }))),
  );
  const reportTable = createTable(
    'reports',
    {
      Reference: ({ report }) => getReportReference(report.id),
      Title: ({ report }) => report.title,
      Inspector: ({ report }) => report.inspectorName,
      From: ({ report }) => report.fromDate,
      To: ({ report }) => report.toDate,
      'Created (UTC)': ({ report }) => formatTimestamp(report.createdAt),
      ...fileColumns,
    },
    reports.flatMap((report) => report.fileIds.map((fileId) => ({ report, fileId }))),
  );

  const tables = [photoTable, clipTable, reportTable];
  if (missingReasons.size > 0) tables.push(createMissingFileTable(archiveFiles, missingReasons));
  return tables;
}
