import { toWallClockDate } from '../time/localTime';
import type { ArchiveWriter } from './archiveWriter';
import { BYTE_ORDER_MARK, formatCsvRows, type Cell, type CsvFormat } from './csvFormat';

const PAGE_ROW_COUNT = 100;

/** Excel allows 32,767 characters, and a shortened cell also names the file with the whole text. */
const MAX_CELL_LENGTH = 32_000;

/** Maps each heading, in order, to the function that reads its cell. */
export type Columns<Row> = Record<string, (row: Row) => Cell>;

export interface CsvTable {
  name: string;
  headings: string[];
  pageLoaders: (() => Promise<Cell[][]>)[];
}

/** `loadRows` receives one page of `keys` at a time. */
export function createPagedTable<Key, Row>(
  name: string,
  columns: Columns<Row>,
  keys: Key[],
  loadRows: (pageKeys: Key[]) => Promise<Row[]>,
): CsvTable {
  const cellReaders = Object.values(columns);
  const pageCount = Math.ceil(keys.length / PAGE_ROW_COUNT);
  const pageLoaders = Array.from({ length: pageCount }, (_, pageIndex) => async () => {
    const offset = pageIndex * PAGE_ROW_COUNT;
    const rows = await loadRows(keys.slice(offset, offset + PAGE_ROW_COUNT));
    return rows.map((row) => cellReaders.map((readCell) => readCell(row)));
  });
  return { name, headings: Object.keys(columns), pageLoaders };
}

export function createTable<Row>(name: string, columns: Columns<Row>, rows: Row[]): CsvTable {
  return createPagedTable(name, columns, rows, async (pageRows) => pageRows);
}

/** Returns `2027-01-11 10:42:00`, which Excel reads as a date and time in every region. */
export function formatTimestamp(timestamp: string | null | undefined, tzOffsetMin = 0): Cell {
  if (!timestamp) return null;
  return toWallClockDate(timestamp, tzOffsetMin).toISOString().slice(0, 19).replace('T', ' ');
}

/** Writes the table, followed by one text file for each cell that is too long for Excel. */
export async function writeTable(
  archive: ArchiveWriter,
  { name, headings, pageLoaders }: CsvTable,
  format: CsvFormat,
): Promise<void> {
  const longTexts = new Map<string, string>();
  function shortenCell(cell: Cell): Cell {
    if (typeof cell !== 'string' || cell.length <= MAX_CELL_LENGTH) return cell;
    const path = `long-texts/${name}-${longTexts.size + 1}.txt`;
    longTexts.set(path, cell);
    const start = cell.slice(0, MAX_CELL_LENGTH).replace(/[\ud800-\udbff]$/, '');
    return `${start}… [Whole text: ${path}]`;
  }

  await archive.addFile(`${name}.csv`, async (writeChunk) => {
    await writeChunk(BYTE_ORDER_MARK + formatCsvRows([headings], format));
    for (const loadPage of pageLoaders) {
      const rows = (await loadPage()).map((row) => row.map(shortenCell));
      await writeChunk(formatCsvRows(rows, format));
    }
  });
  for (const [path, text] of longTexts) await archive.addText(path, BYTE_ORDER_MARK + text);
}
