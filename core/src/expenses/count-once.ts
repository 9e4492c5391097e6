import { memoized, sortBy } from '../collections';
import { find, type Lookup } from '../edits/lookup';
import { type Books, type Change, put, remove } from '../records/books';
import { flatMapByCar } from '../records/indexes';
import { addDays, earlierOf, laterOf } from '../time/days';
import type { Category, Expense } from './expense';
import { type Charge, POSTING_DAYS, pairUp } from './same-charge';

/** An expense that a loan, a recurring expense or a maintenance record adds. */
export interface Cost extends Charge, Pick<Expense, 'vehicleId' | 'category'> {}

const isOnlyImported = ({ statementKey, tollAt, recurringId, loanId, maintenanceId }: Expense): boolean =>
  statementKey !== null && !(tollAt || recurringId || loanId || maintenanceId);

const filterImported = memoized((expensesOfCar: Expense[]) => expensesOfCar.filter(isOnlyImported));

/** The expenses that came from a statement and belong to no other record. */
export const importedAmong = memoized((expenses: Books['expenses']) => flatMapByCar(expenses, filterImported));

const broadly = (category: Category): Category => (category === 'repair' ? 'maintenance' : category);

/** A statement's row often has no car and no category, but 50.00 of fuel is not a 50.00 oil change. */
function couldBeSame(cost: Cost, { vehicleId, category }: Expense): boolean {
  const fitsCar = !cost.vehicleId || !vehicleId || cost.vehicleId === vehicleId;
  return fitsCar && (broadly(cost.category) === broadly(category) || cost.category === 'other' || category === 'other');
}

/**
 * The imported expense that each cost replaces. One that is still there although it fitted the costs `before` an
 * edit is another's, such as a second car's equal premium.
 */
export function replacedBy<Item extends Cost>(costs: Item[], before: Cost[], imported: Expense[]): Map<Item, Expense> {
  const amounts = new Set(costs.map(({ amount }) => amount));
  // In a fixed order, so that the phone and the server pick the same one of two twins.
  const open = sortBy(
    imported.filter((each) => amounts.has(each.amount) && pairUp(before, [each], couldBeSame).size === 0),
    ({ id }) => id,
  );
  const ofSameCar = pairUp(costs, open, (cost, each) => cost.vehicleId === each.vehicleId && couldBeSame(cost, each));
  const taken = new Set(ofSameCar.values());
  const unpaired = costs.filter((cost) => !ofSameCar.has(cost));
  const rest = pairUp(unpaired, open, (cost, each) => !taken.has(each) && couldBeSame(cost, each));
  return new Map([...ofSameCar, ...rest]);
}

const asCost = (expense: Expense): Expense & Cost => ({ ...expense, date: expense.startDate });

/** The same changes, with each expense among them taking the place, and the receipts, of its imported double. */
export function* countedOnce(owner: { replacesImported: boolean }, changes: Change[]): Lookup<Change[]> {
  const costs = changes.flatMap(({ kind, record }) => (kind === 'expenses' && record ? asCost(record as Expense) : []));
  if (costs.length === 0 || !owner.replacesImported) return changes;
  const days = costs.map(({ date }) => date);
  const nearby = yield* find('expenses', {
    statementKey: { after: '' },
    tollAt: null,
    endDate: { after: addDays(days.reduce(earlierOf), -POSTING_DAYS - 1) },
    startDate: { before: addDays(days.reduce(laterOf), POSTING_DAYS + 1) },
  });
  if (nearby.length === 0) return changes;

  const before = yield* find('expenses', { id: { oneOf: costs.map(({ id }) => id) } });
  const pairs = replacedBy(costs, before.map(asCost), nearby.filter(isOnlyImported));
  const heirs = new Map([...pairs].map(([cost, double]) => [double.id, cost]));
  const receipts = yield* find('receipts', { expenseId: { oneOf: [...heirs.keys()] } });
  const moved = receipts.map((receipt) => {
    const { id, maintenanceId } = heirs.get(receipt.expenseId ?? '') as Expense;
    return put('receipts', { ...receipt, expenseId: maintenanceId ? null : id, maintenanceId });
  });
  return [...changes, ...moved, ...[...heirs.keys()].map((id) => remove('expenses', id))];
}
