import { adjustmentName } from '../adjustments/adjustment';
import { sumOf } from '../collections';
import { categoryNames } from '../expenses/expense';
import { type Cell, money, type Printout } from '../exports/printout';
import { sortByFirstDay } from '../finances/shares';
import type { Cents } from '../money/cents';
import type { Books } from '../records/books';
import { laterOf } from '../time/days';
import { carLabel } from '../vehicles/car-names';
import { type Entry, partInWords } from './entry';
import { itemReference } from './item-reference';
import { incomeLines, lines } from './lines';
import type { Report } from './report';
import { reportPrintout } from './summary-printout';

const amountColumns: { name: string; amountOf(entry: Entry): Cents }[] = [
  ...incomeLines.map((key) => lines[key]),
  { name: 'Expenses', amountOf: ({ kind, amount }) => (kind === 'expenses' ? amount : 0) },
  { name: 'Net', amountOf: ({ kind, amount }) => (kind === 'expenses' ? -amount : amount) },
  { name: 'Platform fee already taken off', amountOf: ({ parts }) => parts.platformFee },
  { name: 'Interest within expenses', amountOf: lines.interest.amountOf },
];

/** Type, category or source, guest, reservation and note. */
function describe({ kind, record }: Entry, { trips, guests }: Books): Cell[] {
  if (kind === 'expenses') return ['Expense', categoryNames[record.category], null, null, record.note];
  const trip = kind === 'trips' ? record : trips.get(record.tripId ?? '');
  const about = trip
    ? [trip.platformName ?? 'Private', guests.get(trip.guestId ?? '')?.name ?? trip.guestName, trip.externalRef]
    : [null, null, null];
  if (kind === 'adjustments') return [adjustmentName(record), ...about, record.note];
  return [record.cancelledAt ? 'Cancelled trip' : 'Trip', ...about, record.notes];
}

/** A row for each entry, in date order. */
export function itemisedPrintout(report: Report, books: Books): Printout {
  function buildRow(entry: Entry): Cell[] {
    const { kind, record, spread } = entry;
    const car = books.vehicles.get(record.vehicleId ?? '');
    const row: Cell[] = [
      itemReference(kind, record.id),
      laterOf(spread.firstDay, report.period.from),
      car ? carLabel(car) : kind === 'expenses' ? 'Fleet-wide' : 'Unassigned',
      ...describe(entry, books),
      entry.isDayAssumed ? 'On the return date' : (partInWords(entry) ?? null),
    ];
    for (const { amountOf } of amountColumns) {
      const amount = amountOf(entry);
      row.push(amount === 0 ? null : money(amount));
    }
    return row;
  }

  const textColumns = ['Date', 'Car', 'Type', 'Category', 'Guest', 'Reservation', 'Note', 'Counted'];
  const totals = amountColumns.map(({ amountOf }) => money(sumOf(report.entries, amountOf)));
  return reportPrintout('Itemised income and expenses', report, [
    {
      title: 'Items',
      columns: ['Reference', ...textColumns, ...amountColumns.map(({ name }) => name)],
      rows: sortByFirstDay(report.entries).map(buildRow),
      total: ['Total', ...textColumns.map(() => null), ...totals],
    },
  ]);
}
