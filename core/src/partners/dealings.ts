import { sortBy } from '../collections';
import { find, type Lookup } from '../edits/lookup';
import { type Books, emptyBooks, put, withChanges } from '../records/books';
import { type CarMoney, moneyOfCar } from '../records/indexes';
import type { RecordMap } from '../records/record-map';
import { getDistinctName } from '../vehicles/car-names';
import type { Partner } from './partner';
import type { PartnerPayment } from './payment';
import type { PartnerShare } from './share';
import type { PartnerStatement } from './statement';

export interface SharedCar extends CarMoney {
  share: PartnerShare;
  name: string;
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

export function dealingsIn(books: Books, partner: Partner, currency: string): Dealings {
  const theirs = <Item extends { id: string; partnerId: string }>(records: RecordMap<Item>): Item[] =>
    records.values().filter(({ partnerId }) => partnerId === partner.id);
  const shares = theirs(books.partnerShares);
  const sharedVehicles = shares.flatMap(({ vehicleId }) => books.vehicles.get(vehicleId) ?? []);
  const cars = shares.flatMap((share) => {
    const car = books.vehicles.get(share.vehicleId);
    return car ? [{ share, name: getDistinctName(car, sharedVehicles), ...moneyOfCar(books, car.id) }] : [];
  });
  return {
    partner,
    currency,
    cars: sortBy(cars, ({ name, share }) => `${name} ${share.startDate}`),
    payments: theirs(books.partnerPayments),
    statements: sortBy(theirs(books.partnerStatements), ({ month }) => month),
  };
}

/** For a rule, which has no books but asks for the records that it needs. */
export function* dealingsWith(partner: Partner, currency: string): Lookup<Dealings> {
  const theirs = { partnerId: partner.id };
  const shares = yield* find('partnerShares', theirs);
  const carIds = { oneOf: shares.map(({ vehicleId }) => vehicleId) };
  const found = [
    shares.map((share) => put('partnerShares', share)),
    (yield* find('vehicles', { id: carIds })).map((car) => put('vehicles', car)),
  ];
  for (const kind of ['partnerPayments', 'partnerStatements'] as const)
    found.push((yield* find(kind, theirs)).map((record) => put(kind, record)));
  for (const kind of ['trips', 'adjustments', 'expenses'] as const)
    found.push((yield* find(kind, { vehicleId: carIds })).map((record) => put(kind, record)));
  return dealingsIn(withChanges(emptyBooks, found.flat()), partner, currency);
}
