import { expect, test } from 'vitest';
import { createHostWithCar, createLoan, createPremium, openCar, pollExpenses, pollServer } from './cost-steps';
import { fillExpense } from './offline-steps';
import { testProduct } from './phone';

const { server, openPhone } = testProduct();

test('an expense starts repeating, and archiving its car offers to end that', async () => {
  const { host, car } = await createHostWithCar(server);
  await host.post('/expenses', { vehicleId: car.id, category: 'fees', amount: '60', startDate: '2026-12-02' });
  const phone = await openPhone(host);
  await openCar(phone, 'Expenses');
  await phone.tap('Fees');
  await phone.choose('Repeat', 'Every month');
  await phone.save();
  await phone.tap('Edit');
  await phone.tap('Delete car');
  await phone.tap('Archive');
  await phone.sees('Sienna has 1 recurring expense, at $60.00 a month.');
  await phone.tap('End them today');
  await pollServer(() => host.list('/recurring-expenses')).toMatchObject([{ until: '2027-01-07', nextDate: null }]);
  await pollExpenses(host).toEqual(['2026-12-02 60.00', '2027-01-02 60.00']);
});

test('ending an archived car’s costs asks before it deletes an occurrence rescheduled past today', async () => {
  const host = await createPremium(server);
  const [series] = await host.list('/recurring-expenses');
  await host.patch(`/recurring-expenses/${series.id}`, { startDate: '2027-01-20', fromOccurrence: 4 });
  const phone = await openPhone(host);
  await openCar(phone);
  await phone.tap('Edit');
  await phone.tap('Delete car');
  await phone.tap('Archive');
  await phone.tap('End them today');
  await phone.sees('Delete 1 expense and 1 receipt?');
  await phone.tap('Save and delete');
  await pollExpenses(host).toEqual(['2026-10-05 100.00', '2026-11-05 100.00', '2026-12-05 100.00']);
});

async function openCarForm(host) {
  const phone = await openPhone(host);
  await openCar(phone);
  await phone.tap('Edit');
  return phone;
}

test('saving a sale date offers to end the car’s costs on that date', async () => {
  const host = await createLoan(server);
  const phone = await openCarForm(host);
  await phone.tap('Sale date');
  await phone.pickDay('2026-12-15');
  await phone.tap('Save');
  await phone.tap('End them on Dec 15, 2026');
  await phone.tap('Save and delete');
  await pollServer(() => host.list('/loans')).toMatchObject([{ until: '2026-12-15' }]);
  await pollExpenses(host).toEqual(['2026-10-31 386.66', '2026-11-30 386.66']);
});

test('archiving a sold car offers the sale date, also for a cost that ended after it', async () => {
  const host = await createPremium(server);
  const [series] = await host.list('/recurring-expenses');
  await host.patch(`/recurring-expenses/${series.id}`, { until: '2027-01-06' });
  await host.patch(`/vehicles/${series.vehicleId}`, { saleDate: '2026-11-20' });
  const phone = await openCarForm(host);
  await phone.tap('Delete car');
  await phone.tap('Archive');
  await phone.tap('End them on Nov 20, 2026');
  await phone.tap('Save and delete');
  await pollExpenses(host).toEqual(['2026-10-05 100.00', '2026-11-05 100.00']);
});

test('a sale date warns of the trips that end after it', async () => {
  const { host, car } = await createHostWithCar(server);
  for (const month of ['2026-12', '2027-02']) {
    const times = { pickupAt: `${month}-10T10:00-07:00`, returnAt: `${month}-15T10:00-07:00` };
    await host.post('/trips', { vehicleId: car.id, ...times, grossAmount: '500' });
  }
  const phone = await openCarForm(host);
  await phone.tap('Sale date');
  await phone.pickDay('2026-12-15');
  await phone.sees('1 trip ends after the sale');
});

test('deleting a car says what the next statement takes back from its partner', async () => {
  const { host, car } = await createHostWithCar(server);
  const times = { pickupAt: '2026-11-05T10:00-07:00', returnAt: '2026-11-15T10:00-07:00' };
  await host.post('/trips', { vehicleId: car.id, ...times, grossAmount: '1000' });
  const { id: partnerId } = await host.post('/partners', { name: 'Marta Ilves', role: 'investor' });
  await host.post('/partner-shares', { partnerId, vehicleId: car.id, percent: '30', startDate: '2026-11-01' });
  await host.post('/partner-statements', { partnerId, month: '2026-11' });
  const phone = await openCarForm(host);
  await phone.tap('Delete car');
  await phone.sees(
    'Issued statements gave Marta Ilves $300.00 for this car. If you delete it, the next statement takes that back.',
  );
});

test('the trip form warns of a car that is sold before the return', async () => {
  const { host, car } = await createHostWithCar(server);
  await host.patch(`/vehicles/${car.id}`, { saleDate: '2027-01-02' });
  const phone = await openPhone(host);
  await phone.tab('Trips');
  await phone.tap('Add trip');
  await phone.sees('This trip ends after the sale of Sienna on Jan 2.');
  await phone.tap(/^Car/);
  await phone.sees('Sold on Jan 2');
});

test('a form preselects the only car that is not sold', async () => {
  const { host, car } = await createHostWithCar(server);
  await host.post('/vehicles', { name: 'Corolla', saleDate: '2027-01-02' });
  const phone = await openPhone(host);
  await fillExpense(phone, '60');
  await phone.save();
  await pollServer(() => host.list('/expenses')).toMatchObject([{ vehicleId: car.id }]);
});

test('a sold car’s badge in Fleet says Sold', async () => {
  const { host, car } = await createHostWithCar(server);
  await host.patch(`/vehicles/${car.id}`, { saleDate: '2027-01-02' });
  const phone = await openPhone(host);
  await phone.tab('Fleet');
  await phone.sees(/^Sienna Sold/, 'button');
});

test('the calendar has no row for a sold car with no trip ahead', async () => {
  const { host } = await createHostWithCar(server);
  await host.post('/vehicles', { name: 'Corolla', saleDate: '2027-01-02' });
  const phone = await openPhone(host);
  await phone.tab('Trips');
  await phone.tab('Calendar');
  await expect.poll(() => phone.find('Cars', 'group').textContent()).toBe('Sienna');
});

test('the car form says that the tax summary omits a sale with no date', async () => {
  const { host } = await createHostWithCar(server);
  const phone = await openCarForm(host);
  await phone.type('Sale price', '9000');
  await phone.sees('Without a date, the tax summary leaves out the sale.');
});
