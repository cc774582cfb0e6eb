export function groupRows<Row>(rows: Row[], getKey: (row: Row) => string): Map<string, Row[]> {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const group = groups.get(getKey(row));
    if (group) group.push(row);
    else groups.set(getKey(row), [row]);
  }
  return groups;
}

export function groupByDate<Row extends { date: string }>(rows: Row[]): Map<string, Row[]> {
  return groupRows(rows, (row) => row.date);
}

export function groupByEntry<Row extends { entryId: string }>(rows: Row[]): Map<string, Row[]> {
  return groupRows(rows, (row) => row.entryId);
}
