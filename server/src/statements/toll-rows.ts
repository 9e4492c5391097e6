import { comparable } from '@fleet/core/imports/car-reference';
import type { Standing } from '@fleet/core/statements/report';
import { describesReversal, findReversedToll, type TollTransaction } from '@fleet/core/tolls/reversals';
import { inTurns } from '../in-turns';
import type { KnownExpense } from './known-expenses';
import type { PlannedRow } from './plan';
import type { Line } from './read-line';
import type { Refundable, RefundMatcher } from './refunds';
import { directionOf } from './row-cells';

const TOP_UP_PATTERN = /replenish|top.?up|refill|reload/i;
const ACCOUNT_TRANSFER_PATTERN = /payment|deposit|balance|auto.?charge/i;
const TOLL_ACTIVITY_PATTERN = /^toll( payment)?$/i;
/** Marks a credit in a file whose amounts are unsigned. An adjustment is excluded, because it can be a charge. */
const CREDIT_PATTERN = /\b(refund(ed)?|revers(al|ed)|toll credit)\b/i;

export const getLineText = ({ description, category }: Line): string => `${description} ${category}`.trim();

function isLabelledCredit(line: Line): boolean {
  return CREDIT_PATTERN.test(getLineText(line)) || directionOf(line.category || line.description) === 'in';
}

/** If all `lines` have the same sign, negates the labelled credits. A credit then has the same key in every file. */
export function negateUnsignedCredits(lines: Line[]): Line[] {
  if (lines.some(({ amount }) => amount < 0)) return lines;
  return lines.map((line) => (isLabelledCredit(line) ? { ...line, amount: 0 - line.amount } : line));
}

/** Classifies a `line` of a toll statement by its own cells. A `money_in` line may be a reversal. */
export function classifyTollLine(line: Line): Standing {
  const { amount, car, category } = line;
  const text = getLineText(line);
  const isAccountTransfer = ACCOUNT_TRANSFER_PATTERN.test(text);
  const isReversal = describesReversal(text);
  if (TOP_UP_PATTERN.test(text)) return 'top_up';
  if (isAccountTransfer && !car && !TOLL_ACTIVITY_PATTERN.test(category)) return 'top_up';
  if (isAccountTransfer && isReversal && !/toll/i.test(text)) return 'top_up';
  if (amount > 0) return 'new';
  if (amount === 0 || isReversal) return 'money_in';
  return !car || isAccountTransfer ? 'top_up' : 'money_in';
}

interface RefundableToll extends Refundable, TollTransaction {
  vehicleId: string | null;
  /** The normalized tag or plate, which identifies the car of a toll that has no `vehicleId`. */
  carKey: string;
}

export const getCarKey = (car: string): string => comparable(car).replace(/^0+/, '');

/** Creates the matcher that links a credit to a toll among `rows` or `expenses`. */
export async function createTollMatcher(rows: PlannedRow[], expenses: KnownExpense[]): Promise<RefundMatcher> {
  const tolls = await listRefundableTolls(rows, expenses);
  const hasCarIdentifiers = rows.some(({ line }) => line.car);

  function listCandidates({ line, standing, vehicleId, amount }: PlannedRow): RefundableToll[] {
    // If no row names a car, `classifyTollLine` cannot distinguish an unlabelled reversal from a top-up.
    if (standing === 'top_up')
      return hasCarIdentifiers ? [] : tolls.filter((toll) => toll.description === line.description);
    if (standing !== 'money_in' || amount === 0) return [];
    if (!line.car) return hasCarIdentifiers ? tolls.filter((toll) => toll.amount === amount) : tolls;
    const carKey = getCarKey(line.car);
    return tolls.filter((toll) => toll.carKey === carKey || (vehicleId !== null && toll.vehicleId === vehicleId));
  }

  return (row) => {
    const credit = { time: row.line.start, amount: row.amount, description: getLineText(row.line) };
    const match = findReversedToll(credit, listCandidates(row));
    if (!match) return undefined;
    const { toll, isConfident } = match;
    if (row.standing !== 'top_up') return { purchase: toll, isConfident };
    // A top-up can have a toll's description and amount, so the row is ticked only if it also has the toll's time.
    return isConfident ? { purchase: toll, isConfident: toll.time === row.line.start } : undefined;
  };
}

async function listRefundableTolls(rows: PlannedRow[], expenses: KnownExpense[]): Promise<RefundableToll[]> {
  const linesByExpenseId = new Map(
    rows.filter(({ category }) => category === 'tolls').map(({ recordId, line }) => [recordId, line]),
  );
  // A `tolls` expense with neither `tollAt` nor a matching toll row may be a top-up.
  const tollExpenses = expenses.filter(({ id, tollAt }) => tollAt || linesByExpenseId.has(id));
  const storedTolls = await inTurns(tollExpenses, (expense): RefundableToll => {
    const line = linesByExpenseId.get(expense.id);
    // An imported toll's `note` is `<plaza> · <tag or plate>`, and either part can be missing.
    const noteParts = expense.note.split(' · ');
    const plaza = noteParts[0] ?? '';
    const car = noteParts[1] ?? plaza;
    return {
      ...expense,
      date: expense.startDate,
      time: expense.tollAt ?? line?.start ?? expense.startDate,
      description: line?.description ?? plaza,
      carKey: getCarKey(line?.car ?? car),
      target: { recordId: expense.id },
      isManuallyEntered: !expense.statementKey,
    };
  });
  const addableRows = rows.filter(({ standing }) => standing === 'new' || standing === 'left_out');
  const newTolls = await inTurns(
    addableRows,
    (row): RefundableToll => ({
      ...row,
      time: row.line.start,
      carKey: getCarKey(row.line.car),
      target: { refundOf: row.row },
      isManuallyEntered: false,
    }),
  );
  return [...storedTolls, ...newTolls];
}
