import fc from 'fast-check';
import { expect, test } from 'vitest';
import { groupBy } from '../collections';
import { emptyBooks, put, remove, withChanges } from './books';
import { getCarIndex } from './car-index';

const anyId = fc.constantFrom('a', 'b', 'c', 'd', 'e');
const anyExpense = fc.record({ id: anyId, vehicleId: fc.constantFrom('van', 'coupe', null), amount: fc.nat() });
const anyChange = fc.oneof(
  anyExpense.map((expense) => put('expenses', expense)),
  anyId.map((id) => remove('expenses', id)),
);

/** Every version of the books, each indexed before the next is derived from it. */
function applyBatches(batches) {
  const versions = [emptyBooks];
  for (const changes of batches) {
    getCarIndex(versions.at(-1).expenses);
    versions.push(withChanges(versions.at(-1), changes));
  }
  return versions;
}

test('after any changes, the index of each version of the books equals a regrouping of its records', () => {
  fc.assert(
    fc.property(fc.array(fc.array(anyChange, { maxLength: 3 }), { minLength: 10 }), (batches) => {
      for (const { expenses } of applyBatches(batches))
        expect(getCarIndex(expenses)).toEqual(groupBy(expenses.values(), ({ vehicleId }) => vehicleId));
    }),
  );
});

test('a batch of 1,000 inserts is fully indexed', () => {
  const expenses = Array.from({ length: 1000 }, (_, index) => ({ id: String(index), vehicleId: 'van' }));
  const [, books] = applyBatches([expenses.map((expense) => put('expenses', expense))]);
  expect(getCarIndex(books.expenses).get('van')).toEqual(expenses);
});

test('moving a record between two cars keeps the array of a third car', () => {
  const [, before, after] = applyBatches([
    [put('expenses', { id: 'a', vehicleId: 'van' }), put('expenses', { id: 'b', vehicleId: 'coupe' })],
    [put('expenses', { id: 'b', vehicleId: 'truck' })],
  ]);
  expect(getCarIndex(after.expenses).get('van')).toBe(getCarIndex(before.expenses).get('van'));
});
