import type { Entry } from '@sitelog/protocol';

export type DefectStatus = 'open' | 'overdue' | 'closed';

/** A defect is overdue from the day after its due date. */
export function getDefectStatus(
  { defectClosedAt, defectDueDate }: Pick<Entry, 'defectClosedAt' | 'defectDueDate'>,
  today: string,
): DefectStatus {
  if (defectClosedAt !== null) return 'closed';
  return defectDueDate !== null && defectDueDate < today ? 'overdue' : 'open';
}
