import { sortBy } from '@fleet/core/collections';
import { columnKey, unreadable } from '../table';

const titles = {
  reservation: 'Reservation ID',
  start: 'Trip start',
  end: 'Trip end',
  status: 'Trip status',
  total: 'Total earnings',
  guest: 'Guest',
  label: 'Vehicle',
  carName: 'Vehicle name',
  carId: 'Vehicle id',
  vin: 'VIN',
  startOdometer: 'Check-in odometer',
  endOdometer: 'Check-out odometer',
  days: 'Trip days',
  distance: 'Distance traveled',
  pickupPlace: 'Pickup location',
  returnPlace: 'Return location',
};

export type Column = keyof typeof titles;
export const titleOf = (column: Column): string => titles[column];

const required: Column[] = ['reservation', 'start', 'end', 'status', 'total'];

export const amountTitles = `Trip price, Boost price, 3-day discount, 1-week discount, 2-week discount, 3-week discount,
  1-month discount, 2-month discount, 3-month discount, Non-refundable discount, Early bird discount,
  Host promotional credit, Delivery, Excess distance, Extras, Cancellation fee, Additional usage, Late fee,
  Improper return fee, Airport operations fee, Airport parking credit, Tolls & tickets, On-trip EV charging,
  Post-trip EV charging, Smoking, Cleaning, Fines (paid to host), Gas reimbursement, Gas fee, Other fees, Sales tax`.split(
  /,\s+/,
);
const amountLabels = new Map(amountTitles.map((title) => [columnKey(title), title]));

export interface Layout {
  positions: Record<Column, number>;
  /** The columns that add up to the total. One that is not `known` may be Turo's newest, or the host's own. */
  amounts: { label: string; position: number; known: boolean }[];
  /** How many cells a whole row has. */
  width: number;
}

export function isTripExportHeader(keys: string[]): boolean {
  return required.filter((column) => keys.includes(columnKey(titles[column]))).length >= 3;
}

export function layoutOf(header: string[]): Layout {
  const keys = header.map(columnKey);
  const ownKeys = Object.values(titles).map(columnKey);
  const entries = Object.entries(titles).map(([column, title]) => [column, keys.indexOf(columnKey(title))]);
  const positions: Layout['positions'] = Object.fromEntries(entries);

  const missing = required.find((column) => positions[column] < 0);
  if (missing) throw unreadable(`The column “${titles[missing]}” is missing. Download the export from Turo again.`);
  const doubled = keys.findIndex(
    (key, at) => (ownKeys.includes(key) || amountLabels.has(key)) && keys.indexOf(key) < at,
  );
  if (doubled >= 0) throw unreadable(`The column “${header[doubled]}” appears twice.`);

  const amounts = header.flatMap((title, position) => {
    const key = columnKey(title);
    const label = amountLabels.get(key);
    return !key || ownKeys.includes(key)
      ? []
      : [{ label: label ?? title.slice(0, 60), position, known: Boolean(label) }];
  });
  const inTurosOrder = sortBy(amounts, ({ label }) => amountTitles.indexOf(label));
  return { positions, amounts: inTurosOrder, width: keys.findLastIndex(Boolean) + 1 };
}
