function listIds(row: object, fieldPattern: RegExp): string[] {
  return Object.entries(row)
    .flatMap(([field, value]): unknown => (fieldPattern.test(field) ? value : []))
    .filter((id) => typeof id === 'string');
}

/** Returns the ids in `fileId`, `fileIds` and each field like `printFileId`. */
export function listFileIds(row: object): string[] {
  return listIds(row, /fileIds?$/i);
}

/** Returns the ids of the parents and files that `row` cannot do without. */
export function listReferencedIds(row: object): string[] {
  return [...listIds(row, /^(project|entry|report|photo)Id$/), ...listFileIds(row)];
}
