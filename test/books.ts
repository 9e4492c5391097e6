import { randomUUID } from 'node:crypto';
import { effectsOf } from '@fleet/core/edits/effects';
import { answerFrom } from '@fleet/core/edits/lookup';
import { totalsByCarAndMonth } from '@fleet/core/finances/totals';
import { toDecimal } from '@fleet/core/money/cents';
import { emptyBooks, put, withChanges } from '@fleet/core/records/books';
import { decodeRecord } from '@fleet/core/records/kinds';
import { ALL_TIME } from '@fleet/core/time/days';
import { toInstant } from '@fleet/core/time/zones';

/** An account in memory with one car, edited through core's own rules. Fields are written as in the API. */
export function someBooks(settings = {}) {
  const now = '2027-01-07T19:00:00.000Z';
  const defaults = { email: 'host@example.com', currency: 'USD', timezone: 'America/Phoenix', distanceUnit: 'mi' };
  const account = decodeRecord('accounts', {
    id: randomUUID(),
    forwardingAddress: 'in@example.com',
    createdAt: now,
    ...defaults,
    ...settings,
  });

  function edit(action, kind, id, fields) {
    const changes = answerFrom(
      host.books,
      effectsOf({ action, kind, id, fields }, { account: host.account, now: host.now }),
    );
    host.books = withChanges(host.books, changes);
    return host.books[kind].get(id);
  }

  const host = {
    now,
    books: withChanges(emptyBooks, [put('accounts', account)]),
    get account() {
      return host.books.accounts.get(account.id);
    },
    all: (kind) => [...host.books[kind].values()],
    create: (kind, fields) => edit('create', kind, randomUUID(), fields),
    update: (kind, { id }, fields) => edit('update', kind, id, fields),
    delete: (kind, { id }) => edit('delete', kind, id),
    /** `2027-01-30 10:00` in the account's zone. */
    at: (local) => toInstant(local.replace(' ', 'T'), host.account.timezone),
    addTrip: (pickup, back, grossAmount = '100', fields = {}) =>
      host.create('trips', {
        vehicleId: host.car.id,
        pickupAt: host.at(pickup),
        returnAt: host.at(back),
        grossAmount,
        ...fields,
      }),
    /** `income`, `expenses` or `net` of the whole fleet, such as `{ '2027-01': '200.00' }`. */
    byMonth(figure) {
      const sums = {};
      for (const row of totalsByCarAndMonth(host.books, ALL_TIME, account.currency))
        sums[row.month] = (sums[row.month] ?? 0) + row[figure];
      return Object.fromEntries(Object.entries(sums).map(([month, sum]) => [month, toDecimal(sum)]));
    },
  };
  host.car = host.create('vehicles', { name: 'Corolla' });
  return host;
}

/** For comparing books by value. A `RecordMap`'s fields also depend on the order of its past changes. */
export function toPlainMaps(books) {
  const toMap = (records) => new Map(records.values().map((record) => [record.id, record]));
  return Object.fromEntries(Object.entries(books).map(([kind, records]) => [kind, toMap(records)]));
}
