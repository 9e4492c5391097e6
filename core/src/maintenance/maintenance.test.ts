import { expect, test } from 'vitest';
import { someBooks } from '../../../test/books';

function withBrakes(fields) {
  const host = someBooks();
  host.update('vehicles', host.car, { mileage: 42_000 });
  const record = host.create('maintenance', { vehicleId: host.car.id, type: 'brakes', date: '2027-01-05', ...fields });
  return { host, record, mileage: () => host.books.vehicles.get(host.car.id).mileage };
}

test('a maintenance record owns its one expense, through edits to its deletion', () => {
  const { host, record } = withBrakes({ cost: '240' });
  const [expense] = host.all('expenses');
  expect(expense).toMatchObject({ amount: 24_000, category: 'maintenance', maintenanceId: record.id, note: 'Brakes' });

  const van = host.create('vehicles', { name: 'Van' });
  host.update('maintenance', record, { cost: '260.50', date: '2026-12-30', type: 'repair', vehicleId: van.id });
  expect(host.all('expenses')).toMatchObject([{ id: expense.id, category: 'repair', vehicleId: van.id }]);
  expect(host.byMonth('expenses')).toEqual({ '2026-12': '260.50' });

  host.delete('maintenance', record);
  expect(host.all('expenses')).toEqual([]);
});

test('work that cost nothing has no expense', () => {
  const { host, record } = withBrakes();
  expect(host.all('expenses')).toEqual([]);
  host.update('maintenance', record, { cost: '10' });
  host.update('maintenance', record, { cost: '0' });
  expect(host.all('expenses')).toEqual([]);
});

test('a record with a higher mileage raises the car’s, and one with a lower leaves it', () => {
  expect(withBrakes({ mileage: 43_000 }).mileage()).toBe(43_000);
  expect(withBrakes({ mileage: 41_000 }).mileage()).toBe(42_000);
});

test('editing a record’s note does not undo a correction of the mileage', () => {
  const { host, record, mileage } = withBrakes({ mileage: 430_000 });
  host.update('vehicles', host.car, { mileage: 43_000 });
  host.update('maintenance', record, { note: 'Front pads' });
  expect(mileage()).toBe(43_000);
});
