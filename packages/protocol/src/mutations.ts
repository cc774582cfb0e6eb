import { z } from 'zod';

import { idSchema } from './fields';
import { audioClipSchema } from './rows/audioClip';
import { companyProfileSchema } from './rows/companyProfile';
import { crewSchema, daySheetSchema, equipmentSchema } from './rows/daySheet';
import { entryDetailsSchema, entrySchema } from './rows/entry';
import { FILE_FORMATS, mediaFileSchema } from './rows/mediaFile';
import { photoSchema } from './rows/photo';
import { projectSchema } from './rows/project';
import { reportSchema } from './rows/report';
import { signOffSchema } from './rows/signOff';
import { supportRequestSchema } from './rows/supportRequest';
import { transcriptEditSchema, transcriptSchema } from './rows/transcript';
import { userSchema } from './rows/user';

const noValuesSchema = z.object({});
const DAY_KEY = { id: true, projectId: true, date: true } as const;

/**
 * Every change that a phone can make. A create carries the row without `id` and without the fields
 * that the server stamps, and may leave out details that are null. An update carries only changed fields, so a field that is not listed
 * here is immutable.
 */
export const MUTATIONS = {
  updateUser: {
    table: 'users',
    operation: 'update',
    values: userSchema.pick({ defaultSpokenLang: true, defaultTranscriptLang: true }).partial(),
  },
  createProject: {
    table: 'projects',
    operation: 'create',
    values: projectSchema.omit({ id: true }),
  },
  updateProject: {
    table: 'projects',
    operation: 'update',
    values: projectSchema.omit({ id: true, createdAt: true }).partial(),
  },
  deleteProject: { table: 'projects', operation: 'delete', values: noValuesSchema },
  createEntry: {
    table: 'entries',
    operation: 'create',
    values: entrySchema
      .omit({ id: true, receivedAt: true, defectNumber: true })
      .extend(entryDetailsSchema.partial().shape)
      .partial({ photoRemovedAt: true }),
  },
  updateEntry: {
    table: 'entries',
    operation: 'update',
    values: entrySchema
      .pick({ spokenLang: true, transcriptLang: true, updatedAt: true, photoRemovedAt: true })
      .extend(entryDetailsSchema.shape)
      .partial(),
  },
  /** Stores a location fix that arrived after Save. */
  updateEntryLocation: {
    table: 'entries',
    operation: 'update',
    values: entrySchema.pick({ lat: true, lng: true, accuracyM: true, locationStatus: true }),
  },
  deleteEntry: {
    table: 'entries',
    operation: 'delete',
    /**
     * A move gives its pull cursor, so that it cannot delete a change that its copy lacks. With 0,
     * the entry always stays.
     */
    values: z.object({ copiedAtVersion: z.int().nonnegative().optional() }),
  },
  createAudioClip: {
    table: 'audioClips',
    operation: 'create',
    values: audioClipSchema.omit({ id: true }),
  },
  createPhoto: {
    table: 'photos',
    operation: 'create',
    values: photoSchema.omit({ id: true }).partial({ caption: true, addedAt: true }),
  },
  updatePhotoCaption: {
    table: 'photos',
    operation: 'update',
    values: photoSchema.pick({ caption: true }),
  },
  /** All four fields change together, so that two phones cannot mix their versions. */
  updatePhotoAnnotation: {
    table: 'photos',
    operation: 'update',
    values: photoSchema.pick({
      annotation: true,
      annotatedFileId: true,
      thumbnailFileId: true,
      printFileId: true,
    }),
  },
  deletePhoto: { table: 'photos', operation: 'delete', values: noValuesSchema },
  createTranscript: {
    table: 'transcripts',
    operation: 'create',
    values: transcriptSchema.omit({ id: true }),
  },
  updateTranscript: {
    table: 'transcripts',
    operation: 'update',
    values: transcriptSchema.omit({ id: true, projectId: true, entryId: true }).partial(),
  },
  createTranscriptEdit: {
    table: 'transcriptEdits',
    operation: 'create',
    values: transcriptEditSchema.omit({ id: true }),
  },
  createDaySheet: {
    table: 'daySheets',
    operation: 'create',
    values: daySheetSchema.omit({ id: true }),
  },
  updateDaySheet: {
    table: 'daySheets',
    operation: 'update',
    values: daySheetSchema.omit(DAY_KEY).partial(),
  },
  createCrew: { table: 'crews', operation: 'create', values: crewSchema.omit({ id: true }) },
  updateCrew: {
    table: 'crews',
    operation: 'update',
    values: crewSchema.omit({ ...DAY_KEY, createdAt: true }).partial(),
  },
  createEquipment: {
    table: 'equipment',
    operation: 'create',
    values: equipmentSchema.omit({ id: true }),
  },
  updateEquipment: {
    table: 'equipment',
    operation: 'update',
    values: equipmentSchema.omit({ ...DAY_KEY, createdAt: true }).partial(),
  },
  createSignOff: {
    table: 'signOffs',
    operation: 'create',
    values: signOffSchema.omit({ id: true, receivedAt: true }),
  },
  createReport: { table: 'reports', operation: 'create', values: reportSchema.omit({ id: true }) },
  revokeAudioLinks: {
    table: 'reports',
    operation: 'update',
    values: z.object({ audioLinkToken: z.null() }),
  },
  deleteReport: { table: 'reports', operation: 'delete', values: noValuesSchema },
  createMediaFile: {
    table: 'mediaFiles',
    operation: 'create',
    values: mediaFileSchema
      .omit({ id: true, uploadedAt: true })
      .partial({ photoId: true })
      .refine((file) => (file.entryId === null) !== (file.reportId === null), {
        error: 'exactly one of entryId and reportId must be set',
      })
      .refine((file) => file.sizeBytes <= FILE_FORMATS[file.extension].maxBytes, {
        path: ['sizeBytes'],
        error: 'sizeBytes exceeds the limit for this extension',
      }),
  },
  createCompanyProfile: { table: 'companyProfiles', operation: 'create', values: noValuesSchema },
  updateCompanyProfile: {
    table: 'companyProfiles',
    operation: 'update',
    values: companyProfileSchema.omit({ id: true }).partial(),
  },
  createSupportRequest: {
    table: 'supportRequests',
    operation: 'create',
    values: supportRequestSchema.omit({ id: true, priority: true }),
  },
} as const;

export type MutationName = keyof typeof MUTATIONS;
export type MutationValues<Name extends MutationName> = z.infer<(typeof MUTATIONS)[Name]['values']>;

/** A change to the row `rowId`. */
export type Change = {
  [Name in MutationName]: { name: Name; rowId: string; values: MutationValues<Name> };
}[MutationName];

/** A change with the `id` that makes sending it twice harmless. */
export type Mutation = Change & { id: string };

const [firstSchema, ...otherSchemas] = Object.entries(MUTATIONS).map(([name, { values }]) =>
  z.object({ id: idSchema, name: z.literal(name), rowId: idSchema, values }),
);

// Object.entries loses the link between a name and its values, which `Mutation` restores.
export const mutationSchema = z.discriminatedUnion('name', [
  firstSchema as NonNullable<typeof firstSchema>,
  ...otherSchemas,
]) as z.ZodType<unknown> as z.ZodType<Mutation>;
