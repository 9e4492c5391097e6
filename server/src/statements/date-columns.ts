import { type Layout, withColumn } from '@fleet/core/statements/layout';
import { columnKey } from '../uploads/table';
import { titlesOf } from './column-titles';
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
 * The file is read again only with the columns that may have dated one of `importedKeys`.
 */
export async function addFormerKeys(
  rows: PlannedRow[],
  importedKeys: string[],
  { scope, layout, dateColumns }: Planning,
  createRows: (lines: Line[]) => Promise<PlannedRow[]>,
): Promise<PlannedRow[]> {
  if (dateColumns.others.length === 0 || importedKeys.length === 0) return rows;
  const origins = [...(await recall(scope, 'row', importedKeys)).values()];
  const formerKeys = new Map<string, string>();
  for (const { title, readLines } of dateColumns.others) {
    const isDateTitle = titlesOf(layout.kind, 'date').some((pattern) => pattern.test(title));
    const mayHaveUsedColumn = (origin: (typeof origins)[number] | undefined): boolean =>
      origin === true ? isDateTitle : origin?.dateColumn === title;
    if (!origins.some(mayHaveUsedColumn)) continue;
    const redatedRows = await createRows(await readLines());
    const redatedKeys = redatedRows.map(({ key }) => key);
    const redatedOrigins = await recall(scope, 'row', redatedKeys);
    const knownRows = redatedRows.filter(({ key }) => mayHaveUsedColumn(redatedOrigins.get(key)));
    for (const [key, formerKey] of pairKeys(rows, knownRows)) formerKeys.set(key, formerKey);
  }
  return formerKeys.size === 0 ? rows : rows.map((row) => ({ ...row, formerKey: formerKeys.get(row.key) }));
}

/** Maps the keys of `rows` to those of `formerRows` with the same row number. No former key is claimed twice. */
function pairKeys(rows: PlannedRow[], formerRows: PlannedRow[]): Map<string, string> {
  const formerKeysByNumber = new Map(formerRows.map(({ row, key }) => [row, key]));
  const formerKeys = new Set(formerKeysByNumber.values());
  const successors = new Map(rows.map(({ row, key }) => [key, formerKeysByNumber.get(row)]));
  const pairs = new Map<string, string>();
  for (const { key } of rows.filter((row) => !formerKeys.has(row.key))) {
    let formerKey = successors.get(key);
    // An equal charge that posted on this one's transaction date now has `formerKey`, so this one takes that one's.
    while (formerKey && successors.has(formerKey)) formerKey = successors.get(formerKey);
    if (formerKey) pairs.set(key, formerKey);
  }
  return pairs;
}
