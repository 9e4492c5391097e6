import type { Adjustment } from '../adjustments/adjustment';
import { groupBy, sortBy } from '../collections';
import { CANCELLATION_PAY } from '../imports/fold';
import type { Cents } from '../money/cents';
import type { Books } from '../records/books';
import { type Day, dayNumber } from '../time/days';
import type { Trip } from '../trips/trip';
import { tripEarnings } from '../trips/trip-days';
import { type Payout, paysOutLedger } from './payout';

/** What one trip, or one ledger row with no trip, brought to a payout. */
export interface SettledLine<Record> {
  record: Record;
  amount: Cents;
}

export interface Settlement {
  payout: Payout;
  trips: SettledLine<Trip>[];
  others: SettledLine<Adjustment>[];
  /** The sum of the lines. */
  explained: Cents;
  /** What the lines leave open, such as tolls or part payments. It is never income. */
  difference: Cents;
}

/** Each payout with what it settled, newest first. */
export function settlementsOf(books: Pick<Books, 'payouts' | 'trips' | 'adjustments'>): Settlement[] {
  const all = sortBy(books.payouts.values(), ({ date, id }) => date + id).map(
    (payout): Settlement => ({ payout, trips: [], others: [], explained: 0, difference: payout.amount }),
  );
  const byDay = groupBy(all, ({ payout }) => payout.date);
  const carrying = ledgerPayoutFinder(all);
  const imported = books.adjustments.values().filter((adjustment) => adjustment.imported);
  const adjustmentsOf = groupBy(imported, ({ tripId }) => tripId);

  for (const trip of books.trips.values()) {
    const adjustments = adjustmentsOf.get(trip.id) ?? [];
    for (const { date, amount } of trip.payments) addTrip(carrying(date), trip, amount);
    for (const each of adjustments) if (!isCancellationPay(each)) addTrip(carrying(each.date), trip, each.amount);
    if (trip.paidOn && trip.payments.length === 0) {
      const earnings = tripEarnings(trip, adjustments.filter(isCancellationPay));
      addTrip(payoutFor(trip, byDay.get(trip.paidOn) ?? []), trip, earnings);
    }
  }
  for (const record of adjustmentsOf.get(null) ?? []) {
    const settlement = carrying(record.date);
    if (settlement) add(settlement, settlement.others, record, record.amount);
  }
  return all.reverse();
}

const isCancellationPay = ({ note }: Adjustment): boolean => note === CANCELLATION_PAY;

/** A ledger row is carried by the first payout of the whole balance after its day. */
function ledgerPayoutFinder(all: Settlement[]): (day: Day) => Settlement | undefined {
  const ofBalance = all.filter(({ payout }) => paysOutLedger(payout));
  const found = new Map<number, Settlement | undefined>();
  return (day) => {
    const key = dayNumber(day);
    if (!found.has(key))
      found.set(
        key,
        ofBalance.find(({ payout }) => payout.date > day),
      );
    return found.get(key);
  };
}

function payoutFor({ platformName, externalRef }: Trip, ofItsDay: Settlement[]): Settlement | undefined {
  const naming = (reference: string | null): Settlement | undefined =>
    ofItsDay.find(({ payout }) => payout.platformName === platformName && payout.externalRef === reference);
  return naming(externalRef) ?? naming(null);
}

function addTrip(settlement: Settlement | undefined, trip: Trip, amount: Cents): void {
  if (settlement && amount !== 0) add(settlement, settlement.trips, trip, amount);
}

function add<Record>(settlement: Settlement, lines: SettledLine<Record>[], record: Record, amount: Cents): void {
  const last = lines.at(-1);
  if (last?.record === record) last.amount += amount;
  else lines.push({ record, amount });
  settlement.explained += amount;
  settlement.difference -= amount;
}
