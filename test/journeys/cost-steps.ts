import { expect } from 'vitest';

export const pollServer = (read) => expect.poll(read, { timeout: 20_000 });
export const pollExpenses = (host) =>
  pollServer(async () => (await host.list('/expenses')).map((each) => `${each.startDate} ${each.amount}`).sort());

export async function createHostWithCar(server) {
  const host = await server.newHost();
  return { host, car: await host.post('/vehicles', { name: 'Sienna' }) };
}

export async function openCar(phone, section = 'Overview') {
  await phone.tab('Fleet');
  await phone.tap('Sienna');
  await phone.tab(section);
}

/** Creates a loan with three payments, the last on 31 December. */
export async function createLoan(server, fields) {
  const { host, car } = await createHostWithCar(server);
  const terms = { principal: '20000', rate: '6', months: 60, startDate: '2026-10-31', ...fields };
  await host.post('/loans', { vehicleId: car.id, ...terms });
  return host;
}

export async function attachReceipt(host, occurrence) {
  const expense = (await host.list('/expenses')).find((each) => each.occurrence === occurrence);
  await host.post('/receipts', { expenseId: expense.id });
}

export async function openRecurringCost(phone, name) {
  await phone.tab('More');
  await phone.tap('Recurring costs');
  await phone.tap(name);
}

/** Creates a monthly expense with four occurrences, the last on 5 January with a receipt. */
export async function createPremium(server) {
  const { host, car } = await createHostWithCar(server);
  const terms = { category: 'insurance', amount: '100', every: 'month', startDate: '2026-10-05' };
  await host.post('/recurring-expenses', { vehicleId: car.id, ...terms });
  await attachReceipt(host, 4);
  return host;
}
