import type { EditContext } from '@fleet/core/edits/edit';
import { put } from '@fleet/core/records/books';
import { asImported, canBeAdded, merchantChoices, tallyOf, withChoices } from '@fleet/core/statements/choices';
import type { Layout } from '@fleet/core/statements/layout';
import type { StatementReport } from '@fleet/core/statements/report';
import { laterOf } from '@fleet/core/time/days';
import type { Scope } from '../db/scope';
import { saveChanges } from '../records/store';
import type { Write } from '../records/write';
import { unknownCar } from '../uploads/file-cars';
import type { Upload } from '../uploads/file-kind';
import { linkCars, omitUnusedCars } from './cars';
import type { DateColumns } from './date-columns';
import { remember } from './memory';
import { planExpenses } from './plan-expenses';
import { planTrips } from './plan-trips';
import type { Line } from './read-line';

type Outcome = Omit<StatementReport, 'problems' | 'header' | 'layoutIsRemembered'>;

/** Reports what the lines do to the account, and does it when given a `write`. */
export async function importLines(
  scope: Scope & EditContext,
  { lines, layout, dateColumns }: { lines: Line[]; layout: Layout; dateColumns: DateColumns },
  { options, choices }: Upload,
  write?: Write,
): Promise<Outcome> {
  const { kind } = layout;
  const cars = await linkCars(scope, kind, lines, options.cars);
  const plan = await (kind === 'trip_sheet' ? planTrips : planExpenses)(lines, {
    scope,
    layout,
    options,
    cars,
    dateColumns,
  });
  const rows = asImported(plan.rows, choices.rows);
  const ticked = rows.filter((row) => row.ticked);
  if (ticked.some(({ vehicleId }) => vehicleId && !cars.exists(vehicleId))) throw unknownCar();
  const usedCars = omitUnusedCars(cars, ticked, options.cars);
  const datedRows = (ticked.length > 0 ? ticked : rows).filter((row) => !row.isFromEarlierFile);

  if (write) {
    await saveChanges(
      write,
      usedCars.added.map((car) => put('vehicles', car)),
    );
    await plan.save(write, ticked);
    await remember(write, 'car', usedCars.learned);
    const origin = { dateColumn: dateColumns.current };
    await remember(
      write,
      'row',
      plan.rows.filter((row) => canBeAdded(row) || row.standing === 'refund').map(({ key }) => [key, origin] as const),
    );
    if (kind === 'bank_statement') await remember(write, 'merchant', merchantChoices(rows, choices.rows));
  }
  return {
    kind,
    layout,
    ...tallyOf(rows),
    lastDay: datedRows.map(({ date }) => date).reduce(laterOf, '') || null,
    // A preview lists every proposed car, because the host can still tick its rows.
    cars: (write ? usedCars : cars).inFile,
    rows: write ? [] : withChoices(plan.rows, choices.rows),
  };
}
