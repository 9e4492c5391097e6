import { type Layout, withColumn } from '@fleet/core/statements/layout';
import type { Scope } from '../db/scope';
import { inTurns } from '../in-turns';
import { columnKey } from '../uploads/table';
import { recall } from './memory';
import type { PlannedRow, Planning } from './plan';
import type { Line } from './read-line';

/** The columns that can date a file's rows, such as a card's transaction date and posting date. */
export interface DateColumns {
  /** The title's `columnKey` for the column that the layout uses. */
  current: string;
  others: { title: string; readLines(): Promise<Line[]> }[];
}

export function listDateColumns(
  header: string[],
  layout: Layout,
  readLines: (layout: Layout) => Promise<Line[]>,
): DateColumns {
  const titles = header.map((title, index) => columnKey(title) || String(index));
  const usedIndexes = Object.values(layout.columns);
  const others = titles.flatMap((title, index) =>
    usedIndexes.includes(index) ? [] : { title, readLines: () => readLines(withColumn(layout, 'date', index)) },
  );
  return { current: titles[layout.columns.date ?? -1] ?? '', others };
}

/**
 * Sets `formerKey` on each of `rows` that an earlier import read with another date column.
 * The file is read again only with the columns that dated one of `importedKeys`.
 */
export async function addFormerKeys(
  rows: PlannedRow[],
  importedKeys: string[],
  { scope, dateColumns }: Planning,
  createRows: (lines: Line[]) => Promise<PlannedRow[]>,
): Promise<PlannedRow[]> {
  if (dateColumns.others.length === 0 || importedKeys.length === 0) return rows;
  const usedTitles = new Set((await findDateColumnsByKey(scope, importedKeys)).values());
  const formerKeysByRowNumber = new Map<number, string>();
  for (const { title, readLines } of dateColumns.others) {
    if (!usedTitles.has(title)) continue;
    const redatedRows = await createRows(await readLines());
    const titlesByKey = await findDateColumnsByKey(
      scope,
      redatedRows.map(({ key }) => key),
    );
    for (const { row, key } of redatedRows) if (titlesByKey.get(key) === title) formerKeysByRowNumber.set(row, key);
  }
  return formerKeysByRowNumber.size === 0 ? rows : assignFormerKeys(rows, formerKeysByRowNumber);
}

/** Returns the title of the column that dated each of `keys`, where one is stored. */
async function findDateColumnsByKey(scope: Scope, keys: string[]): Promise<Map<string, string>> {
  const titlesByKey = new Map<string, string>();
  for (const [key, value] of await recall(scope, 'row', keys))
    if (value !== true) titlesByKey.set(key, value.dateColumn);
  return titlesByKey;
}

/**
 * Gives each row its former key, unless that is now another row's key, which happens to equal charges.
 * Two washes bought on the 1st and 3rd post on the 3rd and 5th. By posting date, the first has the second's former key
 * and counts as imported, so the second takes the first's former key instead.
 */
function assignFormerKeys(rows: PlannedRow[], formerKeysByRowNumber: Map<number, string>): Promise<PlannedRow[]> {
  const formerKeys = new Set(formerKeysByRowNumber.values());
  const rowsByKey = new Map(rows.map((row) => [row.key, row]));

  function findUnclaimedKey(row: PlannedRow): string | undefined {
    let formerKey = formerKeysByRowNumber.get(row.row);
    while (formerKey) {
      const currentHolder = rowsByKey.get(formerKey);
      if (!currentHolder) break;
      formerKey = formerKeysByRowNumber.get(currentHolder.row);
    }
    return formerKey;
  }

  return inTurns(rows, (row) => (formerKeys.has(row.key) ? row : { ...row, formerKey: findUnclaimedKey(row) }));
}
