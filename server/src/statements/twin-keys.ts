import { groupBy } from '@fleet/core/collections';
import { groupInTurns, inTurns } from '../in-turns';
import type { PlannedRow } from './plan';

type GetGuestName = (row: PlannedRow) => string | null | undefined;

/**
 * Twins, which are rows with the same car and times, differ only by the count that ends their keys, and that follows
 * their order in the file. Exchanges those keys so that a row has the key whose stored trip has the row's guest.
 */
export async function alignKeysByGuest(rows: PlannedRow[], getStoredGuestName: GetGuestName): Promise<PlannedRow[]> {
  const twinsByIdentity = await groupInTurns(rows, ({ key }) => key.slice(0, key.lastIndexOf(' ')));
  const newKeys = new Map<PlannedRow, string>();
  await inTurns(twinsByIdentity.values(), async (twins) => {
    if (twins.length === 1) return;
    const keyHoldersByGuest = await groupInTurns(twins, (row) => getStoredGuestName(row)?.toLowerCase());
    for (const [row, key] of assignKeys(twins, keyHoldersByGuest)) newKeys.set(row, key);
  });
  return rows.map((row) => {
    const key = newKeys.get(row);
    return key ? { ...row, key } : row;
  });
}

/** Gives each of `twins` its guest's key, or else its own key, or else any unused one. */
function assignKeys(
  twins: PlannedRow[],
  keyHoldersByGuest: Map<string | undefined, PlannedRow[]>,
): Map<PlannedRow, string> {
  const keys = new Map<PlannedRow, string>();
  const unusedKeys = new Set(twins.map(({ key }) => key));
  function assignKey(row: PlannedRow, key: string | undefined): void {
    if (key && !keys.has(row) && unusedKeys.delete(key)) keys.set(row, key);
  }

  for (const [guestName, rows] of groupBy(twins, ({ description }) => description.toLowerCase()))
    for (const [index, row] of rows.entries()) assignKey(row, keyHoldersByGuest.get(guestName)?.[index]?.key);
  for (const row of twins) assignKey(row, row.key);
  const remainingKeys = [...unusedKeys];
  for (const [index, row] of twins.filter((twin) => !keys.has(twin)).entries()) assignKey(row, remainingKeys[index]);
  return keys;
}
