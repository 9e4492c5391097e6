import { pairUp } from '@fleet/core/expenses/same-charge';
import { guessCategory, isOwnTransfer, merchantOf } from '@fleet/core/statements/descriptions';
import type { StatementKind } from '@fleet/core/statements/layout';
import type { RowChoice, Standing } from '@fleet/core/statements/report';
import { monthNumber } from '@fleet/core/time/days';
import { inTurns } from '../in-turns';
import { columnKey } from '../uploads/table';
import { type Pairs, pairChangedPrices, pairCorrectedRows } from './inexact-matches';
import { expenseLabel, expensesAround, type KnownExpense } from './known-expenses';
import { recall } from './memory';
import { findStoredCredits, savePendingCredits } from './pending-credits';
import { newRows, type Plan, type PlannedRow, type Planning } from './plan';
import type { Line } from './read-line';
import { withRefunds } from './refunds';
import { saveExpenses } from './save-expenses';
import { classifyTollLine, getCarKey, negateUnsignedCredits } from './toll-rows';

const UNSETTLED = /^(pending|declined|failed|reverted|cancell?ed)$/i;

/** For a bank or card statement, a toll statement or a spreadsheet of expenses. */
export async function planExpenses(lines: Line[], planning: Planning): Promise<Plan> {
  const { scope, layout, cars } = planning;
  const signedLines = layout.kind === 'toll_statement' ? negateUnsignedCredits(lines) : lines;
  const keyed = await newRows(signedLines, planning, ({ start, amount, description, car }) => [
    start,
    amount,
    columnKey(description),
    getCarKey(car),
  ]);
  const fresh = await inTurns(keyed, (row) => byItself(row, layout.kind));

  const merchants = await recall(
    scope,
    'merchant',
    fresh.map(({ merchant }) => merchant),
  );
  const habitFor = ({ merchant, standing }: PlannedRow): RowChoice | undefined => {
    const habit = layout.kind === 'bank_statement' && standing === 'new' ? merchants.get(merchant) : undefined;
    return habit && (cars.exists(habit.vehicleId) ? habit : { ...habit, vehicleId: null });
  };
  const proposed = fresh.map((row) => ({ ...row, ...habitFor(row) }));
  const known = await expensesAround(scope, proposed);
  const classifiedRows = await besideTheBooks(proposed, known, planning);
  const storedCredits = await findStoredCredits(classifiedRows, planning);
  const rows =
    layout.kind === 'expense_sheet'
      ? classifiedRows
      : await withRefunds(classifiedRows, known, storedCredits, planning);
  return {
    rows,
    async save(write, ticked) {
      await saveExpenses(write, ticked, layout.kind);
      await savePendingCredits(write, rows, storedCredits, planning);
    },
  };
}

const unticked = (row: PlannedRow, standing: Standing): PlannedRow => ({ ...row, standing, ticked: false });

/** What a row is, going by its own cells. */
function byItself(row: PlannedRow, kind: StatementKind): PlannedRow {
  const { amount, description, status, category: written } = row.line;
  if (kind === 'toll_statement') {
    const standing = classifyTollLine(row.line);
    return standing === 'new' ? { ...row, category: 'tolls' } : unticked(row, standing);
  }
  if (isOwnTransfer(description)) return unticked(row, 'transfer');
  if (amount < 0) return unticked(row, 'money_in');
  if (amount === 0 || UNSETTLED.test(status)) return unticked(row, 'unsettled');
  const category = (written ? guessCategory(written) : undefined) ?? guessCategory(description);
  // A bank account holds private spending too, whereas a host's own list does not.
  const ticked = kind === 'expense_sheet' || category !== undefined;
  return { ...row, merchant: merchantOf(description), category: category ?? 'other', ticked };
}

/** What each row is, given what the account already holds. */
async function besideTheBooks(rows: PlannedRow[], known: KnownExpense[], planning: Planning): Promise<PlannedRow[]> {
  const { kind } = planning.layout;
  const keys = new Set(rows.map(({ key }) => key));
  const offered = await recall(planning.scope, 'row', [...keys]);
  const imported = new Map(known.map((expense) => [expense.statementKey, expense]));
  const others = known.filter(({ statementKey }) => !keys.has(statementKey ?? ''));
  const open = (standing: Standing): PlannedRow[] =>
    rows.filter((row) => row.standing === standing && !imported.has(row.key));
  const isKnownSheet = kind === 'expense_sheet' && rows.some(({ key }) => imported.has(key));
  const matches = await matchExpenses(open('new'), others, kind, async (unpairedRows, unpairedExpenses) => {
    if (kind === 'bank_statement') return pairChangedPrices(unpairedRows, unpairedExpenses);
    return isKnownSheet ? pairCorrectedRows(unpairedRows, unpairedExpenses, rows) : new Map();
  });
  const topUps = pairUp(open('top_up'), others, (_, { category, tollAt }) => category === 'tolls' && !tollAt);
  const tollMonths = new Set(known.flatMap(({ tollAt }) => (tollAt ? [monthNumber(tollAt)] : [])));
  const paysCountedTolls = ({ category, date }: PlannedRow): boolean =>
    kind !== 'toll_statement' &&
    category === 'tolls' &&
    [-1, 0, 1].some((step) => tollMonths.has(monthNumber(date) + step));

  return rows.map((row) => {
    const own = imported.get(row.key);
    if (own) {
      const findsItsCar = kind === 'toll_statement' && !own.vehicleId && row.vehicleId;
      const stored = { ...row, recordId: own.id };
      return findsItsCar ? { ...stored, standing: 'changed' } : unticked(stored, 'imported');
    }
    const [match, topUp] = [matches.get(row), topUps.get(row)];
    // What the host typed is removed only if the host ticks it.
    if (topUp) return { ...pointingAt(topUp, row), standing: 'counted_top_up', ticked: Boolean(topUp.statementKey) };
    if (match) return unticked(pointingAt(match, row), 'match');
    if (row.standing !== 'new') return row;
    if (paysCountedTolls(row)) return unticked(row, 'toll_payment');
    return offered.has(row.key) ? unticked(row, 'left_out') : row;
  });
}

/** Pairs `rows` with `expenses` of the same amount, and then what is left of both with `pairInexactly`. */
async function matchExpenses(
  rows: PlannedRow[],
  expenses: KnownExpense[],
  kind: StatementKind,
  pairInexactly: (rows: PlannedRow[], expenses: KnownExpense[]) => Promise<Pairs>,
): Promise<Pairs> {
  const exactPairs = pairUp(rows, expenses, (row, expense) => couldBeSame(row, expense, kind));
  const pairedExpenses = new Set(exactPairs.values());
  const inexactPairs = await pairInexactly(
    rows.filter((row) => !exactPairs.has(row)),
    expenses.filter((expense) => !pairedExpenses.has(expense)),
  );
  return new Map([...exactPairs, ...inexactPairs]);
}

function couldBeSame(row: PlannedRow, expense: KnownExpense, kind: StatementKind): boolean {
  if (row.line.car && row.vehicleId && expense.vehicleId && row.vehicleId !== expense.vehicleId) return false;
  const isSameDay = expense.startDate === row.date;
  if (kind === 'toll_statement')
    return expense.category === 'tolls' && (expense.tollAt ? expense.tollAt === row.line.start : isSameDay);
  // Last statement's car wash is not this one's, two days later.
  return isSameDay || !(expense.tollAt || expense.statementKey?.startsWith(kind));
}

function pointingAt({ id, startDate, category, amount }: KnownExpense, row: PlannedRow): PlannedRow {
  return { ...row, recordId: id, match: { date: startDate, label: expenseLabel({ category }), amount } };
}
