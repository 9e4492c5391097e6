import { sortBy, sumOf } from '@fleet/core/collections';
import type { EditContext } from '@fleet/core/edits/edit';
import { type TripEvent, TURO } from '@fleet/core/imports/trip-event';
import type { TripExportReport, UploadOptions } from '@fleet/core/imports/upload';
import { earlierOf, laterOf, type Period } from '@fleet/core/time/days';
import { dayOf } from '@fleet/core/time/zones';
import { sql } from 'kysely';
import type { Scope } from '../../db/scope';
import { upsert } from '../../db/upsert';
import { digestOfEach } from '../../digest';
import { importEvents, type Outcome } from '../../imports/events';
import { reservationsWithoutCar } from '../../imports/stored-events';
import { inTurns } from '../../in-turns';
import { saveChanges } from '../../records/store';
import type { Write } from '../../records/write';
import { planCars } from './cars';
import { datesOf } from './dates';
import type { TripExport } from './read';
import type { ExportRow } from './read-row';

/** Reports what the file does to the account, and does it when given a `write`. A preview is thus never wrong. */
export async function importTripExport(
  scope: Scope & EditContext,
  file: TripExport,
  options: UploadOptions,
  write?: Write,
): Promise<TripExportReport> {
  const origin = await originOf(file.rows);
  const { occurredAt, paidBefore } = await datesOf(scope, origin, options);
  const { cars, changes, problems, carFor } = await planCars(scope, file.rows, occurredAt, options.cars);
  if (write) {
    await upsert(write, 'uploads', ['digest'], [{ digest: origin, occurredAt, paidBefore }]);
    await saveChanges(write, changes);
    // The cars are now stored, so PostgreSQL can check each batch of trips while Node prepares the next, not at commit.
    await sql`set constraints trips_account_id_vehicle_id_fkey immediate`.execute(write.tx);
  }

  const toEvent = ({ externalRef, cancelled, facts }: ExportRow): TripEvent => ({
    kind: cancelled ? 'booking_cancelled' : 'booking_changed',
    externalRef,
    via: 'export',
    origin,
    occurredAt,
    undated: false,
    payload: dayOf(facts.returnLocal) < paidBefore ? { paid: true, ...facts } : facts,
  });
  const counts = { created: 0, updated: 0, unchanged: 0 };
  function onOutcome({ result, arrived }: Outcome): void {
    if (arrived.length > 0) counts[result] += 1;
  }
  const affected = changes.length > 0 ? await reservationsWithoutCar(scope, TURO) : [];
  const events = await inTurns(file.rows, toEvent);
  await importEvents(scope, { platformName: TURO, events, affected, carFor, onOutcome }, write);

  return {
    kind: 'trip_export',
    ...counts,
    problems: sortBy([...file.problems, ...problems], ({ row }) => row),
    total: sumOf(cars, ({ total }) => total),
    period: periodOf(file.rows),
    paidBefore,
    cars,
  };
}

/** Of what the rows say rather than of the bytes, so that a copy saved by a spreadsheet is the same file. */
function originOf(rows: ExportRow[]): Promise<string> {
  return digestOfEach(
    sortBy(rows, ({ externalRef }) => externalRef),
    ({ externalRef, cancelled, completed, facts }) =>
      `${externalRef} ${cancelled} ${completed} ${facts.pickupLocal} ${facts.returnLocal} ${facts.earnings} ${facts.endOdometer} ${facts.car.plate}`,
  );
}

function periodOf(rows: ExportRow[]): Period {
  const first = rows.map(({ facts }) => facts.pickupLocal).reduce(earlierOf);
  const last = rows.map(({ facts }) => facts.returnLocal).reduce(laterOf);
  return { from: dayOf(first), to: dayOf(last) };
}
