import { pairUp } from '@fleet/core/expenses/same-charge';
import { isOwnTransfer, merchantOf } from '@fleet/core/statements/descriptions';
import type { StatementKind } from '@fleet/core/statements/layout';
import type { RowChoice, Standing } from '@fleet/core/statements/report';
import { monthNumber } from '@fleet/core/time/days';
import { inTurns } from '../in-turns';
import { columnKey } from '../uploads/table';
import { type Occurrence, pairChangedPrices } from './changed-prices';
import { pairCorrectedRows } from './corrected-rows';
import { addFormerKeys } from './date-columns';
import { expenseLabel, expensesAround, type KnownExpense } from './known-expenses';
import { recall } from './memory';
import { findStoredCredits, savePendingCredits } from './pending-credits';
import { newRows, type Plan, type PlannedRow, type Planning } from './plan';
import type { Line } from './read-line';
import { withRefunds } from './refunds';
import { saveExpenses } from './save-expenses';
import { parseCategory } from './sheet-categories';
import { classifyTollLine, getCarKey, negateUnsignedCredits } from './toll-rows';
import { pairUpcomingOccurrences } from './upcoming-occurrences';

type Pairs = Map<PlannedRow, KnownExpense>;

const UNSETTLED = /^(pending|declined|failed|reverted|cancell?ed)$/i;

/** For a bank or card statement, a toll statement or a spreadsheet of expenses. */
export async function planExpenses(lines: Line[], planning: Planning): Promise<Plan> {
  const { scope, layout, cars } = planning;
  const keyed = await createExpenseRows(lines, planning);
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
  const importedKeys = known.flatMap(({ statementKey }) => (statementKey?.startsWith(layout.kind) ? statementKey : []));
  const datedRows = await addFormerKeys(proposed, importedKeys, planning, (otherLines) =>
    createExpenseRows(otherLines, planning),
  );
  const classifiedRows = await besideTheBooks(datedRows, known, planning);
  if (layout.kind === 'expense_sheet')
    return { rows: classifiedRows, save: (write, ticked) => saveExpenses(write, ticked, layout.kind) };
  const storedCredits = await findStoredCredits(classifiedRows, planning);
  const rows = await withRefunds(classifiedRows, known, storedCredits, planning);
  return {
    rows,
    async save(write, ticked) {
      await saveExpenses(write, ticked, layout.kind);
      await savePendingCredits(write, rows, storedCredits, planning);
    },
  };
}

function createExpenseRows(lines: Line[], planning: Planning): Promise<PlannedRow[]> {
  const signedLines = planning.layout.kind === 'toll_statement' ? negateUnsignedCredits(lines) : lines;
  return newRows(signedLines, planning, ({ start, amount, description, car }) => [
    start,
    amount,
    columnKey(description),
    getCarKey(car),
  ]);
}

const unticked = (row: PlannedRow, standing: Standing): PlannedRow => ({ ...row, standing, ticked: false });

/** What a row is, going by its own cells. */
function byItself(row: PlannedRow, kind: StatementKind): PlannedRow {
  const { amount, description, status } = row.line;
  if (kind === 'toll_statement') {
    const standing = classifyTollLine(row.line);
    return standing === 'new' ? { ...row, category: 'tolls' } : unticked(row, standing);
  }
  if (isOwnTransfer(description)) return unticked(row, 'transfer');
  if (amount < 0) return unticked(row, 'money_in');
  if (amount === 0 || UNSETTLED.test(status)) return unticked(row, 'unsettled');
  const category = parseCategory(row.line, kind);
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
    if (kind === 'bank_statement') return pairChangedPrices(unpairedRows, unpairedExpenses.filter(isOccurrence));
    return isKnownSheet ? pairCorrectedRows(unpairedRows, unpairedExpenses, rows) : new Map();
  });
  const unmatchedRows = kind === 'bank_statement' ? open('new').filter((row) => !matches.has(row)) : [];
  const upcomingMatches = await pairUpcomingOccurrences(unmatchedRows, known, planning);
  const topUps = pairUp(open('top_up'), others, (_, { category, tollAt }) => category === 'tolls' && !tollAt);
  const tollMonths = new Set(known.flatMap(({ tollAt }) => (tollAt ? [monthNumber(tollAt)] : [])));
  const paysCountedTolls = ({ category, date }: PlannedRow): boolean =>
    kind !== 'toll_statement' &&
    category === 'tolls' &&
    [-1, 0, 1].some((step) => tollMonths.has(monthNumber(date) + step));

  return inTurns(rows, (row): PlannedRow => {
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
    const upcoming = upcomingMatches.get(row);
    if (upcoming)
      return unticked({ ...row, match: describeMatch(upcoming, `upcoming ${expenseLabel(upcoming)}`) }, 'match');
    if (row.standing !== 'new') return row;
    if (paysCountedTolls(row)) return unticked(row, 'toll_payment');
    return offered.has(row.key) || row.formerKey ? unticked(row, 'left_out') : row;
  });
}

const isOccurrence = ({ recurringId, loanId, statementKey }: KnownExpense): boolean =>
  Boolean(recurringId || loanId) && !statementKey;

/** Pairs `rows` with `expenses` by `formerKey`, then by amount, and then what is left of both with `pairInexactly`. */
async function matchExpenses(
  rows: PlannedRow[],
  expenses: KnownExpense[],
  kind: StatementKind,
  pairInexactly: (rows: PlannedRow[], expenses: KnownExpense[]) => Promise<Pairs>,
): Promise<Pairs> {
  const pairByAmount = (unpairedRows: PlannedRow[], unpairedExpenses: KnownExpense[]): Pairs =>
    pairUp(unpairedRows, unpairedExpenses, (row, expense) => couldBeSame(row, expense, kind));
  const pairs: Pairs = new Map();
  for (const pair of [pairByFormerKey, pairByAmount, pairInexactly]) {
    const pairedExpenses = new Set(pairs.values());
    const addedPairs = await pair(
      rows.filter((row) => !pairs.has(row)),
      expenses.filter((expense) => !pairedExpenses.has(expense)),
    );
    for (const [row, expense] of addedPairs) pairs.set(row, expense);
  }
  return pairs;
}

function pairByFormerKey(rows: PlannedRow[], expenses: KnownExpense[]): Pairs {
  const rowsByFormerKey = new Map(rows.filter(({ formerKey }) => formerKey).map((row) => [row.formerKey, row]));
  const pairs: Pairs = new Map();
  for (const expense of expenses) {
    const row = rowsByFormerKey.get(expense.statementKey ?? '');
    if (row) pairs.set(row, expense);
  }
  return pairs;
}

function couldBeSame(row: PlannedRow, expense: KnownExpense, kind: StatementKind): boolean {
  if (row.line.car && row.vehicleId && expense.vehicleId && row.vehicleId !== expense.vehicleId) return false;
  const isSameDay = expense.startDate === row.date;
  if (kind === 'toll_statement')
    return expense.category === 'tolls' && (expense.tollAt ? expense.tollAt === row.line.start : isSameDay);
  // Last statement's car wash is not this one's, two days later.
  return isSameDay || !(expense.tollAt || expense.statementKey?.startsWith(kind));
}

function describeMatch({ startDate, amount }: Occurrence, label: string): PlannedRow['match'] {
  return { date: startDate, label, amount };
}

function pointingAt(expense: KnownExpense, row: PlannedRow): PlannedRow {
  return { ...row, recordId: expense.id, match: describeMatch(expense, expenseLabel(expense)) };
}
