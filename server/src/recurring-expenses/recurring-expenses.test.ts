import { occurrenceId } from '@fleet/core/expenses/occurrences';
import { expect, test } from 'vitest';
import { testServer } from '../../../test/server';
import { runScheduledWork } from '../scheduler';
import { addDueExpenses } from './add-due-expenses';

const server = testServer();
const parking = { category: 'fees', amount: '120.00', startDate: '2026-10-31', every: 'month' };
const daysOf = async (host) => (await host.list('/expenses')).map(({ startDate }) => startDate).sort();

test('the occurrences up to today are there when the call returns, under the ids that a phone derives', async () => {
  const host = await server.newHost();
  const series = await host.post('/recurring-expenses', parking);
  expect(await daysOf(host)).toEqual(['2026-10-31', '2026-11-30', '2026-12-31']);
  expect(await host.get(`/expenses/${occurrenceId(series.id, 2)}`)).toMatchObject({ startDate: '2026-11-30' });

  await host.patch(`/recurring-expenses/${series.id}`, { amount: '130.00', fromOccurrence: 3 });
  await host.delete(`/recurring-expenses/${series.id}`);
  expect(await host.list('/recurring-expenses')).toEqual([]);
  expect((await host.finances()).total.expenses).toBe('370.00');
});

test('two schedulers at once add each missed period once, and no deleted one', async () => {
  const host = await server.newHost();
  const series = await host.post('/recurring-expenses', parking);
  await host.delete(`/expenses/${occurrenceId(series.id, 3)}`);
  const later = { ...server.services, now: () => '2027-04-01T12:00:00.000Z' };
  await Promise.all([runScheduledWork(later), runScheduledWork(later)]);
  expect(await daysOf(host)).toEqual(['2026-10-31', '2026-11-30', '2027-01-31', '2027-02-28', '2027-03-31']);

  const { version } = await host.get('/changes');
  await addDueExpenses(later, host.id);
  expect((await host.get('/changes')).version).toBe(version);
});

test('a loan’s payments arrive on their days, and go with their car', async () => {
  const host = await server.newHost();
  const car = await host.post('/vehicles', { name: 'Sienna' });
  const terms = { vehicleId: car.id, principal: '20000.00', rate: '6', months: 60, startDate: '2027-01-01' };
  expect(await host.post('/loans', terms)).toMatchObject({ ...terms, nextDate: '2027-02-01' });
  await addDueExpenses({ ...server.services, now: () => '2027-02-01T07:00:00.000Z' }, host.id);
  expect((await host.list('/expenses')).map(({ interest }) => interest).sort()).toEqual(['100.00', '98.57']);

  await host.delete(`/vehicles/${car.id}`);
  expect([...(await host.list('/loans')), ...(await host.list('/expenses'))]).toEqual([]);
});
