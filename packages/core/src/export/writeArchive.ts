import { getFileName } from '@sitelog/protocol';

import type { Store } from '../database/store';
import type { Clock, FileStore } from '../ports';
import { getToday } from '../time/localTime';
import type { ArchiveFile } from './archiveFiles';
import { CHUNK_BYTES, createArchiveWriter, type ArchiveWriter } from './archiveWriter';
import type { MissingReason } from './collectFiles';
import type { CsvFormat } from './csvFormat';
import { writeTable } from './csvTable';
import { createDayTables } from './dayTables';
import { createEntryTables } from './entryTables';
import { throwIfCancelled, type ExportControls } from './exportControls';
import { ExportError } from './exportError';
import { createFileTables } from './fileTables';
import { buildReadme, createProjectTable } from './projectFiles';
import type { ProjectSnapshot } from './projectSnapshot';
import { createSignOffTable, writeSignatures } from './signOffTable';

/** An account has one archive at a time, so that a crash leaves a file with a known name. */
export const ARCHIVE_STORE_NAME = 'project-export.zip';

export interface ArchiveDependencies {
  store: Store;
  files: FileStore;
  clock: Clock;
}

interface ArchiveContent {
  snapshot: ProjectSnapshot;
  archiveFiles: ArchiveFile[];
  missingReasons: Map<string, MissingReason>;
  csvFormat: CsvFormat;
}

/** The phone's file calls are synchronous, so only a timer lets it draw and receive a tap. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

async function writeMedia(
  archive: ArchiveWriter,
  files: FileStore,
  { archiveFiles, missingReasons }: ArchiveContent,
  onProgress: ExportControls['onProgress'],
): Promise<void> {
  const includedFiles = archiveFiles.flatMap(({ path, file }) =>
    file && !missingReasons.has(file.id) ? [{ ...file, path }] : [],
  );
  const totalCount = includedFiles.reduce((total, file) => total + file.sizeBytes, 0);
  let completedCount = 0;

  for (const file of includedFiles) {
    const name = getFileName(file);
    if ((await files.getSizeBytes(name)) === null)
      throw new ExportError({ kind: 'project_changed' });
    await archive.addFile(
      file.path,
      async (writeChunk) => {
        for (let offset = 0; offset < file.sizeBytes;) {
          onProgress?.({ stage: 'writing', completedCount, totalCount });
          const length = Math.min(CHUNK_BYTES, file.sizeBytes - offset);
          const bytes = await files.readBytes(name, offset, length);
          if (bytes.length === 0) throw new Error(`file ${name} ends at offset ${offset}`);
          await writeChunk(bytes);
          offset += bytes.length;
          completedCount += bytes.length;
        }
      },
      file.sha256,
    );
  }
}

export async function writeArchive(
  { store, files, clock }: ArchiveDependencies,
  content: ArchiveContent,
  { signal, onProgress }: ExportControls,
): Promise<void> {
  const { snapshot, archiveFiles, missingReasons, csvFormat } = content;
  const timeMs = clock.getTimeMs();
  const archive = createArchiveWriter(async (bytes) => {
    throwIfCancelled(signal);
    await files.appendBytes(ARCHIVE_STORE_NAME, bytes);
    await yieldToEventLoop();
    throwIfCancelled(signal);
  }, timeMs);

  const tables = [
    createProjectTable(snapshot.project, new Date(timeMs).toISOString()),
    ...createEntryTables(store, snapshot.entries, getToday(clock)),
    ...createFileTables(snapshot, archiveFiles, missingReasons),
    ...createDayTables(snapshot.daySheets),
    createSignOffTable(store, snapshot),
  ];
  await archive.addText('README.txt', buildReadme(snapshot.project, missingReasons.size));
  for (const table of tables) await writeTable(archive, table, csvFormat);
  await writeSignatures(archive, snapshot.signOffs);
  await writeMedia(archive, files, content, onProgress);
  await archive.finish();
}
