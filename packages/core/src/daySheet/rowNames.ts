import type { Crew, Equipment } from '@sitelog/protocol';

import { deriveId } from '../database/deriveId';
import { foldText } from '../text/foldText';

/** Returns a key that is equal for rows which a user would call the same. */
export function getNameKey(row: Crew | Equipment): string {
  return foldText('company' in row ? `${row.company}\n${row.trade ?? ''}` : row.name);
}

/** Returns the id from which the row's copies derive theirs. A rename does not change it. */
export function getOriginalNameId(row: Crew | Equipment): string {
  return row.originalNameId ?? deriveId('name', getNameKey(row));
}

/** Finds a crew that is listed twice: a second shift, or the same crew added on two phones. */
export function findRepeatedCrew(crews: Crew[]): Crew | undefined {
  const keys = crews.map(getNameKey);
  return crews.find((crew, index) => keys.indexOf(getNameKey(crew)) !== index);
}
