import { z } from 'zod';

import { idSchema, timestampSchema } from '../fields';
import { MAX_PUSH_MUTATION_COUNT } from '../limits';
import { mutationSchema } from '../mutations';
import { userSchema } from '../rows/user';
import { parentTableNameSchema, ROW_SCHEMAS, type Row, type TableName } from '../tables';

/**
 * The epoch that the phone last saw, absent before its first sync. The server answers any other
 * than its own with `epoch_changed`.
 */
const knownEpochSchema = idSchema.optional();

/** Server time in microseconds, which rises with each mutation that an account applies. */
const appliedAtUsSchema = z.int().nonnegative();

const mutationEnvelopeSchema = z.looseObject({
  id: idSchema,
  /**
   * Set on a replay after a restore, to the value that acknowledged the mutation. A replayed update
   * leaves alone each field that a later update has written.
   */
  appliedAtUs: appliedAtUsSchema.optional(),
});

export const pushRequestSchema = z.object({
  epoch: knownEpochSchema,
  /** A new id for each request, which the next one can name as `previousPushId`. */
  pushId: idSchema.optional(),
  /**
   * Lets a phone send a batch before the one ahead of it is answered. Unless that push is the
   * account's latest and was applied in full, the server answers with `push_out_of_order`.
   */
  previousPushId: idSchema.optional(),
  /** Each is validated alone with `mutationSchema`, so an invalid one does not fail the batch. */
  mutations: z.array(mutationEnvelopeSchema).max(MAX_PUSH_MUTATION_COUNT),
});
export type PushRequest = z.infer<typeof pushRequestSchema>;

/** The request with every mutation spelled out, for the OpenAPI document. */
export const documentedPushRequestSchema = pushRequestSchema.extend({
  mutations: z.array(mutationEnvelopeSchema.and(mutationSchema)).max(MAX_PUSH_MUTATION_COUNT),
});

export const rejectionCodeSchema = z.enum([
  'invalid_mutation',
  'project_limit_exceeded',
  'entry_limit_exceeded',
  /** The row, or its entry or report, has a tombstone. */
  'row_deleted',
  'project_deleted',
  /** The row or one of its parents is not on the server. It may arrive later. */
  'row_missing',
  /** The entry that a move would delete has changed since `copiedAtVersion`, so it stays. */
  'row_changed',
]);
export type RejectionCode = z.infer<typeof rejectionCodeSchema>;

const mutationResultSchema = z.discriminatedUnion('status', [
  z.object({ id: idSchema, status: z.literal('applied'), appliedAtUs: appliedAtUsSchema }),
  z.object({
    id: idSchema,
    status: z.literal('rejected'),
    code: rejectionCodeSchema,
    message: z.string(),
  }),
]);
export type MutationResult = z.infer<typeof mutationResultSchema>;

export const pushResponseSchema = z.object({
  epoch: idSchema,
  /** The server's time, by which a phone ages its acknowledged mutations. */
  receivedAt: timestampSchema,
  /** One for each of the request's mutations, in the same order. */
  results: z.array(mutationResultSchema),
});
export type PushResponse = z.infer<typeof pushResponseSchema>;

export const pullQuerySchema = z.object({
  epoch: knownEpochSchema,
  cursor: z.coerce.number().int().nonnegative().default(0),
  /** Asks for fewer rows than the server's maximum, on a slow connection. */
  limit: z.coerce.number().int().positive().optional(),
});
export type PullQuery = z.infer<typeof pullQuerySchema>;

const tombstoneSchema = z.object({ table: parentTableNameSchema, id: idSchema });
export type Tombstone = z.infer<typeof tombstoneSchema>;

export type RowsByTable = { [Table in TableName]: Row<Table>[] };

// Object.fromEntries loses the link between a table and its rows, which `RowsByTable` restores.
const rowsByTableSchema = z.object(
  Object.fromEntries(Object.entries(ROW_SCHEMAS).map(([table, row]) => [table, z.array(row)])),
) as z.ZodType<unknown> as z.ZodType<RowsByTable, RowsByTable>;

export const pullResponseSchema = z.object({
  epoch: idSchema,
  user: userSchema,
  rows: rowsByTableSchema,
  tombstones: z.array(tombstoneSchema),
  /** The version that this page reaches. More pages follow while it is below `latestVersion`. */
  cursor: z.int(),
  latestVersion: z.int(),
});
export type PullResponse = z.infer<typeof pullResponseSchema>;
