import { sortBy } from '@fleet/core/collections';
import { dayIn } from '@fleet/core/time/zones';
import { findRecords } from '@fleet/server/records/store';
import type { Write } from '@fleet/server/records/write';
import { recognise } from '@fleet/server/uploads/file-kinds';
import { seededRandom } from '../invented/random';
import { inventTollStatement } from '../invented/statements';

/** Imports a toll statement for the account's trips. */
export async function addDemoTolls(write: Write): Promise<void> {
  const { account, now } = write;
  const trips = sortBy(await findRecords(write, 'trips'), ({ pickupLocal, externalRef }) => pickupLocal + externalRef);
  const cars = await findRecords(write, 'vehicles');
  const { kind, table } = recognise(inventTollStatement(trips, cars, dayIn(now, account.timezone), seededRandom(8)));
  const file = await kind.read(table, { account, options: {}, choices: {}, lookUp: (work) => work(write) });
  await file.apply(write, write);
}
