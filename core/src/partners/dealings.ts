import type { Adjustment } from '../adjustments/adjustment';
import { groupBy, sortBy } from '../collections';
import { find, type Lookup } from '../edits/lookup';
import type { Expense } from '../expenses/expense';
import type { Trip } from '../trips/trip';
import type { Partner } from './partner';
import type { PartnerPayment } from './payment';
import type { PartnerShare } from './share';
import type { PartnerStatement } from './statement';

export interface SharedCar {
  share: PartnerShare;
  name: string;
  trips: Trip[];
  adjustments: Adjustment[];
  expenses: Expense[];
}

/** All that a partner's statements are made from. No guest and no other car is in it. */
export interface Dealings {
  partner: Partner;
  currency: string;
  cars: SharedCar[];
  payments: PartnerPayment[];
  /** Oldest first. */
  statements: PartnerStatement[];
}

const byCar = <Item extends { vehicleId: string | null }>(records: Item[]): Map<string | null, Item[]> =>
  groupBy(records, ({ vehicleId }) => vehicleId);

export function* dealingsWith(partner: Partner, currency: string): Lookup<Dealings> {
  const theirs = { partnerId: partner.id };
  const shares = yield* find('partnerShares', theirs);
  const carIds = { oneOf: shares.map(({ vehicleId }) => vehicleId) };
  const trips = byCar(yield* find('trips', { vehicleId: carIds }));
  const adjustments = byCar(yield* find('adjustments', { vehicleId: carIds }));
  const expenses = byCar(yield* find('expenses', { vehicleId: carIds }));
  const sharesByCar = byCar(shares);
  const cars = (yield* find('vehicles', { id: carIds })).flatMap(({ id, name }) =>
    (sharesByCar.get(id) ?? []).map((share) => ({
      share,
      name,
      trips: trips.get(id) ?? [],
      adjustments: adjustments.get(id) ?? [],
      expenses: expenses.get(id) ?? [],
    })),
  );
  return {
    partner,
    currency,
    cars: sortBy(cars, ({ name, share }) => `${name} ${share.startDate}`),
    payments: yield* find('partnerPayments', theirs),
    statements: sortBy(yield* find('partnerStatements', theirs), ({ month }) => month),
  };
}
