import type { Adjustment } from '../adjustments/adjustment';
import { groupBy, sortBy } from '../collections';
import { CANCELLATION_PAY } from '../imports/fold';
import type { Cents } from '../money/cents';
import type { Books } from '../records/books';
import type { Day } from '../time/days';
import type { Trip } from '../trips/trip';
import { tripEarnings } from '../trips/trip-days';
import type { Payout } from './payout';

/** What one trip, or one ledger row with no trip, brought to a payout. */
export type SettledLine = { id: string; amount: Cents } & ({ trip: Trip } | { adjustment: Adjustment });

export interface Settlement {
  payout: Payout;
  lines: Map<string, SettledLine>;
  /** The sum of the lines. */
  explained: Cents;
  /** What the lines leave open, such as tolls or part payments. It is never income. */
  difference: Cents;
}

/** Each payout with what it settled, newest first. */
export function settlementsOf(books: Pick<Books, 'payouts' | 'trips' | 'adjustments'>): Settlement[] {
  const all = sortBy(books.payouts.values(), ({ date, id }) => date + id).map(
    (payout): Settlement => ({ payout, lines: new Map(), explained: 0, difference: payout.amount }),
  );
  const byDay = groupBy(all, ({ payout }) => payout.date);
  const carrying = balancePayoutFinder(all);
  const imported = [...books.adjustments.values()].filter((adjustment) => adjustment.imported);
  const cancellationPay = groupBy(imported.filter(isCancellationPay), ({ tripId }) => tripId);

  for (const trip of books.trips.values()) {
    const { id, platformName, externalRef, payments, paidOn } = trip;
    for (const { date, amount } of payments) add(carrying(date, platformName), { id, trip, amount });
    if (payments.length > 0 || !paidOn) continue;
    const thatDay = byDay.get(paidOn)?.filter(({ payout }) => payout.platformName === platformName) ?? [];
    const settlement =
      thatDay.find(({ payout }) => payout.externalRef === externalRef) ??
      thatDay.find(({ payout }) => !payout.externalRef);
    add(settlement, { id, trip, amount: tripEarnings(trip, cancellationPay.get(id) ?? []) });
  }
  for (const adjustment of imported.filter((each) => !isCancellationPay(each))) {
    const { id, tripId, date, amount } = adjustment;
    const trip = books.trips.get(tripId ?? '');
    add(carrying(date, trip?.platformName), trip ? { id: trip.id, trip, amount } : { id, adjustment, amount });
  }
  return all.reverse();
}

const isCancellationPay = ({ note }: Adjustment): boolean => note === CANCELLATION_PAY;

/** Finds the first payout of the whole balance after a day, which is the one that carries that day's ledger rows. */
function balancePayoutFinder(all: Settlement[]): (day: Day, platformName?: string | null) => Settlement | undefined {
  const found = new Map<string, Settlement | undefined>();
  return (day, platformName) => {
    const key = day + platformName;
    const carries = ({ payout }: Settlement): boolean =>
      payout.date > day && !payout.externalRef && payout.platformName === (platformName ?? payout.platformName);
    if (!found.has(key)) found.set(key, all.find(carries));
    return found.get(key);
  };
}

function add(settlement: Settlement | undefined, line: SettledLine): void {
  if (!settlement || line.amount === 0) return;
  const earlier = settlement.lines.get(line.id);
  if (earlier) earlier.amount += line.amount;
  else settlement.lines.set(line.id, line);
  settlement.explained += line.amount;
  settlement.difference -= line.amount;
}
