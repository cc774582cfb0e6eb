import { z } from 'zod';

import { audioClipSchema } from './rows/audioClip';
import { companyProfileSchema } from './rows/companyProfile';
import { crewSchema, daySheetSchema, equipmentSchema } from './rows/daySheet';
import { entrySchema } from './rows/entry';
import { mediaFileSchema } from './rows/mediaFile';
import { photoSchema } from './rows/photo';
import { projectSchema } from './rows/project';
import { reportSchema } from './rows/report';
import { signOffSchema } from './rows/signOff';
import { supportRequestSchema } from './rows/supportRequest';
import { transcriptEditSchema, transcriptSchema } from './rows/transcript';

/** The tables whose rows are versioned and pulled, parents before children. */
export const ROW_SCHEMAS = {
  projects: projectSchema,
  entries: entrySchema,
  audioClips: audioClipSchema,
  photos: photoSchema,
  transcripts: transcriptSchema,
  transcriptEdits: transcriptEditSchema,
  daySheets: daySheetSchema,
  crews: crewSchema,
  equipment: equipmentSchema,
  signOffs: signOffSchema,
  reports: reportSchema,
  mediaFiles: mediaFileSchema,
  supportRequests: supportRequestSchema,
  companyProfiles: companyProfileSchema,
};

export type TableName = keyof typeof ROW_SCHEMAS;
export type Row<Table extends TableName> = z.infer<(typeof ROW_SCHEMAS)[Table]>;

export const TABLE_NAMES = Object.keys(ROW_SCHEMAS) as TableName[];

/**
 * The tables whose rows can be deleted, each with the field that its descendants refer to it by.
 * One tombstone stands for the row and all of its descendants.
 */
export const PARENT_FIELDS = {
  projects: 'projectId',
  entries: 'entryId',
  reports: 'reportId',
  photos: 'photoId',
} as const;

export type ParentTableName = keyof typeof PARENT_FIELDS;

export const parentTableNameSchema = z.enum(['projects', 'entries', 'reports', 'photos']);

export function listDescendantTables(table: ParentTableName): TableName[] {
  return TABLE_NAMES.filter((name) => PARENT_FIELDS[table] in ROW_SCHEMAS[name].shape);
}
