import { expect, test } from 'vitest';
import { startDataLayer } from '../../../test/data-layer';
import { testServer } from '../../../test/server';

const server = testServer();

const LOAN = { kind: 'loans', path: '/loans', fields: { principal: '12000', rate: '0', months: 12 } };
const SERIES = {
  kind: 'recurringExpenses',
  path: '/recurring-expenses',
  fields: { category: 'insurance', amount: '100', every: 'month' },
};

/** An offline phone whose account has a monthly schedule from 31 October to `until`. */
async function createOfflinePhone({ path, fields }, until = null) {
  const host = await server.newHost();
  const { id: vehicleId } = await host.post('/vehicles', { name: 'Corolla' });
  const { id } = await host.post(path, { ...fields, vehicleId, startDate: '2026-10-31', until });
  const phone = await startDataLayer(server, host);
  phone.device.setOnline(false);
  const expenseId = phone.all('expenses').find(({ startDate }) => startDate === '2026-12-31')?.id;
  return { host, phone, id, expenseId };
}

test.each([LOAN, SERIES])('an update of $kind is parked if it would delete an unseen receipt', async (schedule) => {
  const { host, phone, id, expenseId } = await createOfflinePhone(schedule);
  await phone.update(schedule.kind, id, { until: '2026-12-15' });
  await host.post('/receipts', { expenseId });
  await phone.reconnect();
  expect(await host.list('/receipts')).toHaveLength(1);
  expect(phone.unsent()).toMatchObject([{ refusal: expect.stringContaining('would now also delete 1 receipt.') }]);
});

test('an update deletes a receipt that the host saw', async () => {
  const { host, phone, id, expenseId } = await createOfflinePhone(LOAN);
  await phone.create('receipts', { expenseId });
  await phone.update('loans', id, { until: '2026-12-15' });
  await phone.reconnect();
  expect([await host.list('/receipts'), phone.unsent()]).toEqual([[], []]);
});

test('an update deletes an occurrence that the server has added since', async () => {
  const { host, phone, id } = await createOfflinePhone(SERIES, '2026-12-20');
  await phone.update('recurringExpenses', id, { until: '2026-12-15' });
  await host.patch(`/recurring-expenses/${id}`, { until: null });
  expect(await host.list('/expenses')).toHaveLength(3);
  await phone.reconnect();
  expect(await host.list('/expenses')).toHaveLength(2);
});

test('a stored update without `dependents` is applied unconditionally', async () => {
  const { host, phone, id, expenseId } = await createOfflinePhone(LOAN);
  const edit = { action: 'update', kind: 'loans', id, fields: { until: '2026-12-15' } };
  await phone.outbox.add({ edit, madeAt: server.now(), idempotencyKey: phone.device.randomId() });
  await host.post('/receipts', { expenseId });
  await phone.reconnect();
  expect(await host.get(`/loans/${id}`)).toMatchObject({ until: '2026-12-15' });
});
