import type { Transaction } from '../database/store';
import { selectEntryRow } from '../entries/entryDetails';
import { hasDraftMedia, updateDraft } from './draft';

/**
 * Links the project's draft to the defect and gives it the defect's location on site. A draft that
 * has media was made for something else, so it stays as it is.
 */
export async function linkDraftToDefect(
  transaction: Transaction,
  projectId: string,
  defectId: string,
): Promise<void> {
  const defect = await selectEntryRow(transaction.db, defectId);
  if (defect?.projectId !== projectId) return;
  await updateDraft(transaction, projectId, (content) =>
    hasDraftMedia(content) ? {} : { repairedDefectId: defectId, siteLocation: defect.siteLocation },
  );
}
