import { sortBy, sumOf } from '@fleet/core/collections';
import type { Cents } from '@fleet/core/money/cents';
import { type DecimalMark, readAmount } from '@fleet/core/money/read-amount';
import { guessCategory, isOwnTransfer } from '@fleet/core/statements/descriptions';
import { type Layout, type Role, rolesOf, type StatementKind } from '@fleet/core/statements/layout';
import { describesReversal } from '@fleet/core/tolls/reversals';
import { expandDashCents } from '../uploads/cells';
import { columnKey } from '../uploads/table';
import { readWrittenTime } from '../uploads/written-time';
import { guessKind, titlesOf } from './column-titles';
import { findCurrencyColumns } from './currency-columns';
import { directionOf, splitDirectionMarker, splitOffset } from './row-cells';
import { parseTripStatus } from './trip-status';

/** The first rows of a file. */
type Sample = string[][];

const COMES_IN = /\b(payout|deposit|payroll|salary|refund|thank you|ach credit|turo|transfer from)\b/i;
const DIRECTION_TITLE = /^(debitcredit|creditdebit|drcr|sollhaben)|^(dc|sh)$/;
const PAYMENT_TITLE = /^(is)?paid|^(bezahlt|payment|invoice)$/;
const BALANCE_TITLE = /balance|saldo|solde/;

function isDate(cell: string): boolean {
  const [written] = splitOffset(cell.trim());
  // A bare number could be a spreadsheet's date, but is more often an amount or an id.
  if (/^\d+([.,]\d+)?$/.test(written)) return false;
  return Boolean(readWrittenTime(written, 'day-first') ?? readWrittenTime(written, 'month-first'));
}

export function parseAmount(cell = '', decimalMark: DecimalMark = '.'): Cents | undefined {
  const reading = readAmount(expandDashCents(splitDirectionMarker(cell.trim()).amountText), decimalMark);
  return 'amount' in reading ? reading.amount : undefined;
}

const isAmount = (cell: string): boolean => parseAmount(cell) !== undefined;

/** Returns the sign of the amount in `cell` under either decimal mark, or 0 if it holds none. */
export const getSign = (cell = ''): number => Math.sign(parseAmount(cell) ?? parseAmount(cell, ',') ?? 0);

export const looksLikeRecord = (cells: string[]): boolean => cells.some(isDate) && cells.some(isAmount);

/** Fills in whatever the host has not set. */
export function guessLayout(header: string[], sample: Sample, set: Partial<Layout> = {}): Layout {
  const keys = header.map(columnKey);
  const kind = set.kind ?? guessKind(keys);
  const known = Object.entries(set.columns ?? guessColumns(kind, header, sample));
  const columns = Object.fromEntries(known.filter(([role]) => rolesOf(kind).includes(role as Role)));
  const spending =
    set.spending ?? inferSpendingFromMarkers(columns, sample) ?? guessSpending({ kind, columns }, sample, keys);
  return { kind, columns, spending, platformName: set.platformName ?? null };
}

/** Assigns each of `roles` the unused column whose title names it, if `header` has one. */
export function addColumnsByTitle(layout: Layout, header: string[], roles: Role[] = []): Layout {
  const columns = { ...layout.columns };
  for (const role of roles) {
    const [index] = findColumnsByTitle({ kind: layout.kind, columns }, header.map(columnKey), role);
    if (index !== undefined) columns[role] = index;
  }
  return { ...layout, columns };
}

/** Returns the indexes of the `keys` that name `role` and are not in `columns`, likeliest first. */
function findColumnsByTitle({ kind, columns }: Pick<Layout, 'kind' | 'columns'>, keys: string[], role: Role): number[] {
  const unusedIndexes = [...keys.keys()].filter((index) => !Object.values(columns).includes(index));
  return titlesOf(kind, role).flatMap((title) => unusedIndexes.filter((index) => title.test(keys[index] ?? '')));
}

function guessColumns(kind: StatementKind, header: string[], sample: Sample): Layout['columns'] {
  const keys = header.map(columnKey);
  const columns: Layout['columns'] = {};
  const free = (): number[] => [...keys.keys()].filter((at) => !Object.values(columns).includes(at));
  const filled = (at: number): string[] => sample.map((cells) => cells[at]?.trim() ?? '').filter(Boolean);
  const holding = (test: (cell: string) => unknown, share = 0.5): number[] =>
    free().filter((at) => filled(at).some(test) && filled(at).filter(test).length >= filled(at).length * share);

  function offer(role: Role, [position]: number[]): void {
    if (position !== undefined) columns[role] ??= position;
  }

  for (const role of rolesOf(kind)) offer(role, findColumnsByTitle({ kind, columns }, keys, role));
  // A toll statement's activity column may be its only description, so `category` is assigned last.
  if (kind === 'toll_statement') delete columns.category;
  if (kind === 'trip_sheet' && columns.status !== undefined) {
    if (holdsStateCodes(keys[columns.status], filled(columns.status))) delete columns.status;
  }

  // Where the titles say nothing, the cells do.
  offer('date', holding(isDate));
  if (kind === 'trip_sheet') offer('endDate', holding(isDate));
  if (columns.amount === undefined && kind === 'bank_statement')
    Object.assign(columns, findDebitAndCreditColumns(holding(isAmount), sample));
  offer('amount', [...holding((cell) => isAmount(cell) && /\D/.test(cell)), ...holding(isAmount)]);
  if (kind === 'trip_sheet') {
    const statusIndexes = holding((cell) => parseTripStatus(cell) !== 'unknown');
    offer(
      'status',
      statusIndexes.filter((index) => PAYMENT_TITLE.test(keys[index] ?? '')),
    );
  } else {
    offer(
      'direction',
      holding(directionOf, 1).filter((index) => isDirectionColumn(keys[index] ?? '', filled(index))),
    );
    const worded = holding((cell) => /\p{L}{3}/u.test(cell) && !isDate(cell));
    offer(
      'description',
      sortBy(worded, (at) => [...new Set(filled(at))].join('').length, 'descending'),
    );
  }
  if (kind === 'toll_statement') offer('category', findColumnsByTitle({ kind, columns }, keys, 'category'));
  // Beside a second amount or an exchange rate, the codes may be those of an amount before conversion.
  const decimalIndexes = holding((cell) => /^[^\p{L}\d]*\d[\d.,]*$/u.test(cell) && /[.,]/.test(cell) && !isDate(cell));
  if (decimalIndexes.every((index) => BALANCE_TITLE.test(keys[index] ?? ''))) {
    const currencyIndexes = findCurrencyColumns(header, sample, columns);
    offer('currency', [...currencyIndexes.filter((index) => index - 1 === columns.amount), ...currencyIndexes]);
  }
  // What a platform pays out is already less its fee.
  if (/^net|^(?!gross).*(earning|payout)/.test(keys[columns.amount ?? -1] ?? '')) delete columns.fee;
  return columns;
}

/** Whether a column titled State holds postal codes such as AZ. `OK` and `NO` alone are trip statuses. */
function holdsStateCodes(key: string | undefined, cells: string[]): boolean {
  return (
    key === 'state' &&
    cells.every((cell) => /^[A-Z]{2}$/.test(cell)) &&
    cells.some((cell) => parseTripStatus(cell) === 'unknown')
  );
}

/** A single letter may mean something else, such as C for cleared, unless the title's `key` confirms it. */
function isDirectionColumn(key: string, cells: string[]): boolean {
  return DIRECTION_TITLE.test(key) || cells.every((cell) => cell.length > 1);
}

/** Finds among `indexes` a column of negative amounts and one of positive amounts that share no row. */
function findDebitAndCreditColumns(indexes: number[], sample: Sample): Layout['columns'] {
  const hasSign = (index: number, sign: number): boolean => sample.some((cells) => getSign(cells[index]) === sign);
  const amount = indexes.find((index) => hasSign(index, -1) && !hasSign(index, 1));
  if (amount === undefined) return {};
  const moneyIn = indexes.find(
    (index) => hasSign(index, 1) && !sample.some((cells) => getSign(cells[index]) && getSign(cells[amount])),
  );
  return moneyIn === undefined ? {} : { amount, moneyIn };
}

/** If unsigned amounts are marked only CR or only DR, the unmarked ones have the opposite direction. */
function inferSpendingFromMarkers(columns: Layout['columns'], sample: Sample): Layout['spending'] | undefined {
  const amountCells = sample.map((cells) => cells[columns.amount ?? -1]?.trim() ?? '');
  const directions = new Set(amountCells.flatMap((cell) => splitDirectionMarker(cell).direction ?? []));
  const isSigned = amountCells.some((cell) => getSign(cell) < 0);
  if (directions.size !== 1 || isSigned || columns.moneyIn !== undefined) return undefined;
  return directions.has('in') ? 'positive' : 'negative';
}

/** Most rows are spending, and a row whose words say which way the money went counts for more. */
function guessSpending(
  { kind, columns }: Pick<Layout, 'kind' | 'columns'>,
  sample: Sample,
  keys: string[],
): Layout['spending'] {
  const votes = sample.map((cells) => {
    const description = cells[columns.description ?? -1] ?? '';
    const sign = getSign(cells[columns.amount ?? -1]);
    const activity = cells[columns.category ?? -1] ?? '';
    // In a file with unsigned amounts, a reversal has the same `sign` as a toll.
    if (kind === 'toll_statement' && describesReversal(`${description} ${activity}`))
      return { sign: -sign, isSure: false };
    if (columns.moneyIn !== undefined || cells[columns.car ?? -1]) return { sign, isSure: true };
    if (COMES_IN.test(description)) return { sign: -sign, isSure: true };
    return { sign: isOwnTransfer(description) ? 0 : sign, isSure: Boolean(guessCategory(description)) };
  });
  const sure = sumOf(votes, ({ sign, isSure }) => (isSure ? sign : 0));
  const runningBalance = keys.some((key) => key.includes('balance')) ? -1 : 0;
  return (sure || runningBalance || sumOf(votes, ({ sign }) => sign)) > 0 ? 'positive' : 'negative';
}
