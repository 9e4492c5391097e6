import type { Problem } from '@fleet/core/imports/upload';
import type { Table } from './table';

/** The number of the file's last row, if that cannot be read and the file seems to stop in its middle. */
export async function cutOffRow(table: Table, problems: Problem[]): Promise<number | undefined> {
  const unreadable = new Set(problems.filter((problem) => problem.unreadable).map(({ row }) => row));
  if (unreadable.size === 0) return undefined;
  let cutRow: number | undefined;
  await table.eachRow(({ number, cells, brokenQuotes }) => {
    const isPartial = !table.endsCleanly || brokenQuotes || cells.length < table.header.length;
    cutRow = isPartial && unreadable.has(number) ? number : undefined;
  });
  return cutRow;
}
