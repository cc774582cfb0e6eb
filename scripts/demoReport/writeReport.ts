import { copyFile, mkdir } from 'node:fs/promises';
import path from 'node:path';

import {
  addDays,
  generateReport,
  getReport,
  getReportDefaults,
  getToday,
  listReportDays,
  type Account,
  type CoreServices,
} from '@sitelog/core';

import { StartupError } from '../../apps/server/src/config/startupError';
import type { DemoOptions } from './options';

/** Returns `report.pdf` for the first volume, then `report-volume-2.pdf` and so on. */
function getVolumePath(outputFile: string, volumeIndex: number): string {
  if (volumeIndex === 0) return outputFile;
  const { dir, name, ext } = path.parse(outputFile);
  return path.join(dir, `${name}-volume-${volumeIndex + 1}${ext}`);
}

async function copyVolume(uri: string, volumePath: string): Promise<void> {
  try {
    await mkdir(path.dirname(volumePath), { recursive: true });
    await copyFile(new URL(uri), volumePath);
  } catch (error) {
    throw new StartupError(`${volumePath} cannot be written. ${String(error)}`);
  }
}

/** Generates a report of all the project's entries, and returns the paths of its volumes. */
export async function writeReport(
  services: CoreServices,
  account: Account,
  projectId: string,
  { title, outputFile }: DemoOptions,
): Promise<string[]> {
  const { store, files, media } = account;
  const today = getToday(services.clock);
  // The run can have crossed midnight.
  const days = await listReportDays(store, {
    projectId,
    fromDate: addDays(today, -1),
    toDate: today,
    exclusions: {},
  });
  const selection = {
    projectId,
    fromDate: days.at(-1)?.date ?? today,
    toDate: today,
    exclusions: {},
  };
  const { choices } = await getReportDefaults(store, projectId, today);
  const deviceLocales = [new Intl.DateTimeFormat().resolvedOptions().locale];

  const reportId = await generateReport(
    { ...services, ...account, deviceLocales },
    { selection, choices: { ...choices, title } },
  );
  const report = await getReport(store, services.clock, reportId);
  if (!report) throw new Error(`reports has no row ${reportId}`);
  await account.sync.syncNow();

  const volumePaths: string[] = [];
  for (const [volumeIndex, fileId] of report.fileIds.entries()) {
    const volumePath = getVolumePath(outputFile, volumeIndex);
    await copyVolume(await files.getUri(await media.ensureLocalFile(fileId)), volumePath);
    volumePaths.push(volumePath);
  }
  return volumePaths;
}
