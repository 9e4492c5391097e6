import { expect, test } from 'vitest';
import { someBooks } from '../../../test/books';

const inTheShop = (host, fields) =>
  host.create('blocks', { vehicleId: host.car.id, startDate: '2027-02-10', endDate: '2027-02-12', ...fields });

test.each([
  ['ends in', '2027-02-08 10:00', '2027-02-10 00:05'],
  ['starts in', '2027-02-12 23:55', '2027-02-14 10:00'],
  ['lies inside', '2027-02-11 09:00', '2027-02-11 17:00'],
  ['encloses', '2027-02-01 10:00', '2027-02-20 10:00'],
])('a private trip that %s a block is refused, with the reason', (_, pickup, back) => {
  const host = someBooks();
  inTheShop(host);
  expect(() => host.addTrip(pickup, back)).toThrow('Car is blocked on those days: in the shop');
});

test('a block leaves free the hours around it, by the account’s clock, and every other car', () => {
  const host = someBooks({ timezone: 'Pacific/Auckland' });
  inTheShop(host);
  host.addTrip('2027-02-08 10:00', '2027-02-10 00:00');
  host.addTrip('2027-02-13 00:00', '2027-02-14 10:00');
  host.addTrip('2027-02-10 10:00', '2027-02-11 10:00', '90', {
    vehicleId: host.create('vehicles', { name: 'Van' }).id,
  });
  expect(host.all('trips')).toHaveLength(3);
});

test('a trip under a later block can still be paid and cancelled, but not restored', () => {
  const host = someBooks();
  const trip = host.addTrip('2027-02-09 10:00', '2027-02-11 10:00');
  const block = inTheShop(host);
  host.update('trips', trip, { payoutState: 'paid' });
  host.update('trips', trip, { cancelledAt: host.now });
  expect(() => host.update('trips', trip, { cancelledAt: null })).toThrow('Car is blocked');
  host.delete('blocks', block);
  expect(host.update('trips', trip, { cancelledAt: null }).cancelledAt).toBeNull();
});

test('a block cannot end before it starts, or last over ten years', () => {
  expect(() => inTheShop(someBooks(), { endDate: '2027-02-09' })).toThrow('The last day cannot come before');
  expect(() => inTheShop(someBooks(), { endDate: '2040-01-01' })).toThrow('10 years at most');
});
