import {
  MAX_CLIPS_PER_ENTRY,
  MAX_PHOTOS_PER_ENTRY,
  MUTATIONS,
  TABLE_NAMES,
  type Mutation,
  type Row,
  type TableName,
} from '@sitelog/protocol';

import { getNewRow, mapTables } from '../batch';
import type { SyncedRow } from '../tables';
import type { CreateRule, LoadCreateRule, RuleContext } from './createRule';
import { limitRowsPerEntry, loadEntryRule } from './entries';
import { loadMediaFileRule } from './mediaFiles';
import { loadProjectRule } from './projects';
import { loadReportRule } from './reports';
import { loadSupportRequestRule } from './supportRequests';

/** A table without a rule accepts every valid row whose parents exist. */
const RULE_LOADERS: { [Table in TableName]?: LoadCreateRule<Row<Table>> } = {
  projects: loadProjectRule,
  audioClips: limitRowsPerEntry('audioClips', MAX_CLIPS_PER_ENTRY),
  photos: limitRowsPerEntry('photos', MAX_PHOTOS_PER_ENTRY),
  signOffs: ({ receivedAt }) => ({ acceptRow: (signOff) => ({ ...signOff, receivedAt }) }),
  reports: loadReportRule,
  mediaFiles: loadMediaFileRule,
  supportRequests: loadSupportRequestRule,
};

export type CreateRules = Partial<Record<TableName, CreateRule<SyncedRow>>>;

/** Loads the rule of each table in which `mutations` create rows. */
export async function loadCreateRules(
  context: RuleContext,
  mutations: Mutation[],
): Promise<CreateRules> {
  const newRows = mapTables((): SyncedRow[] => []);
  for (const mutation of mutations) {
    const definition = MUTATIONS[mutation.name];
    if (definition.operation === 'create' && definition.table in RULE_LOADERS)
      newRows[definition.table].push(getNewRow(mutation));
  }

  // An update can make an entry a defect, so every push needs this rule. Loading it makes no query.
  const rules: CreateRules = { entries: loadEntryRule(context) };
  for (const tableName of TABLE_NAMES) {
    // A rule receives only rows that `mutationSchema` has validated for its own table.
    const loadRule = RULE_LOADERS[tableName] as LoadCreateRule<SyncedRow> | undefined;
    if (loadRule && newRows[tableName].length > 0) {
      rules[tableName] = await loadRule(context, newRows[tableName]);
    }
  }
  return rules;
}
