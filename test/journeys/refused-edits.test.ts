import { expect, test } from 'vitest';
import { pollExpenses } from './cost-steps';
import { fillExpense, openOfflinePhone, setOffline } from './offline-steps';
import { testProduct } from './phone';

const product = testProduct();

/** Opens Fix it on a refused maintenance record with `mileage`, and selects a car that is at 300 mi. */
async function reassignRefusedMaintenance(mileage) {
  const { host, car, phone } = await openOfflinePhone(product);
  await phone.tap(/^Add$/);
  await phone.tap('Maintenance');
  await phone.type('Mileage', mileage);
  await phone.save();
  await host.post('/vehicles', { name: 'Sienna', mileage: 300 });
  await host.delete(`/vehicles/${car.id}`);

  await moveRefusedEditToSienna(phone);
  return { host, phone };
}

/** Reconnects, opens the refused edit's form and chooses the Sienna, without saving. */
async function moveRefusedEditToSienna(phone) {
  await setOffline(phone, false);
  await phone.tap(/1 change needs you/);
  await phone.tap('Fix it');
  await phone.choose(/^Car/, 'Sienna');
}

test('fixing a refused maintenance record keeps its mileage', async () => {
  const { host, phone } = await reassignRefusedMaintenance('450');
  await phone.save();
  await phone.sees('Everything is sent');
  expect(await host.list('/maintenance')).toMatchObject([{ mileage: 450 }]);
});

test('fixing a refused maintenance record asks about a mileage far above its new car’s', async () => {
  const { phone } = await reassignRefusedMaintenance('45000');
  await phone.tap('Save');
  await phone.sees('Sienna is at 300 mi. That would be 44,700 mi more.');
});

test('refused edits are listed with their reasons, to fix or discard', async () => {
  const { host, car, phone } = await openOfflinePhone(product);
  await phone.tab('Trips');
  await phone.tap('Add trip');
  await phone.type('Gross amount', '400');
  await phone.save();
  await phone.tab('Fleet');
  await phone.tap(/White Corolla/);
  await phone.tap('Edit');
  await phone.tap('Delete car');
  await phone.tap('Delete with 1 record');
  await phone.sees('2 changes are saved on this phone');
  const slot = { pickupAt: '2027-01-01T10:00Z', returnAt: '2027-01-20T10:00Z' };
  await host.post('/trips', { vehicleId: car.id, ...slot, grossAmount: '90' });
  await host.post('/expenses', { vehicleId: car.id, category: 'fuel', amount: '40', startDate: '2027-01-07' });
  const free = await host.post('/vehicles', { name: 'Sienna' });

  await setOffline(phone, false);
  await phone.tap(/2 changes need you/);
  await phone.sees('Car already booked');
  await phone.sees('would now also delete 1 trip and 1 expense');
  await phone.tap('Fix it');
  await phone.choose(/^Car/, 'Sienna');
  await phone.save();
  await phone.seesNo('Car already booked');
  await phone.tap('Discard');
  await phone.tap('Discard change');
  await phone.sees('Everything is sent');
  expect(await host.list('/trips')).toContainEqual(
    expect.objectContaining({ vehicleId: free.id, grossAmount: '400.00' }),
  );
  expect(await host.list('/vehicles')).toHaveLength(2);
});

test('Fix it opens a refused trip with its later edits, and saves what the host then types', async () => {
  const { host, car, phone } = await openOfflinePhone(product);
  await phone.tab('Trips');
  await phone.tap('Add trip');
  await phone.type('Gross amount', '200');
  await phone.save();
  await phone.tap(/\$200/);
  await phone.tap('Edit');
  await phone.type('Gross amount', '260');
  await phone.type('Notes', 'Child seat');
  await phone.save();
  await host.post('/vehicles', { name: 'Sienna' });
  await host.delete(`/vehicles/${car.id}`);

  await moveRefusedEditToSienna(phone);
  await phone.type('Notes', 'Two seats');
  await phone.save();
  await phone.sees('Everything is sent');
  expect(await host.list('/trips')).toMatchObject([{ grossAmount: '260.00', notes: 'Two seats' }]);
});

test('turning on Repeat while fixing a refused expense replaces the refused edit', async () => {
  const { host, car, phone } = await openOfflinePhone(product);
  await fillExpense(phone, '60');
  await phone.save();
  await host.post('/vehicles', { name: 'Sienna' });
  await host.delete(`/vehicles/${car.id}`);

  await moveRefusedEditToSienna(phone);
  await phone.choose('Repeat', 'Every month');
  await phone.save();
  await phone.sees('Everything is sent');
  const [series] = await host.list('/recurring-expenses');
  expect(await host.list('/expenses')).toMatchObject([{ amount: '60.00', recurringId: series.id }]);
});

test('a series started while fixing a refused expense replaces a later imported duplicate', async () => {
  const { host, car, phone } = await openOfflinePhone(product);
  await fillExpense(phone, '60');
  await phone.tap('Insurance', 'radio');
  await phone.tap('Dates');
  await phone.pickDay('2026-12-05');
  await phone.tap('Use Dec 5');
  await phone.save();
  await host.post('/vehicles', { name: 'Sienna' });
  await host.delete(`/vehicles/${car.id}`);
  await host.upload('bank.csv', 'Date,Description,Amount\n2027-01-06,GEICO INSURANCE,-60.00\n');

  await moveRefusedEditToSienna(phone);
  await phone.choose('Repeat', 'Every month');
  await phone.sees('Already imported');
  await phone.save();
  await pollExpenses(host).toEqual(['2026-12-05 60.00', '2027-01-05 60.00']);
});
