import type { Problem } from '@fleet/core/imports/upload';
import type { Layout } from '@fleet/core/statements/layout';
import { quoted } from '../uploads/cells';
import type { Row } from '../uploads/table';

/** Codes that are also common words or names, and so do not identify a currency column. */
const AMBIGUOUS_CODES = ['ALL', 'BOB', 'CUP', 'RON', 'TOP'];
const CURRENCY_CODES = new Set(Intl.supportedValuesOf('currency').filter((code) => !AMBIGUOUS_CODES.includes(code)));
const ORIGINAL_CURRENCY_TITLE = /orig|foreign|fremd/i;

const namesCurrency = (title: string): boolean =>
  /\p{Sc}/u.test(title) || title.split(/\P{L}/u).some((word) => CURRENCY_CODES.has(word));

/** Returns the indexes of the columns of currency codes, unless the titles show that the amount is converted. */
export function findCurrencyColumns(header: string[], rows: string[][], columns: Layout['columns']): number[] {
  if (namesCurrency(header[columns.amount ?? -1] ?? '')) return [];
  const datedRows = rows.filter((cells) => /\d/.test(cells[columns.date ?? -1] ?? ''));
  return [...header.keys()].filter((index) => {
    if (ORIGINAL_CURRENCY_TITLE.test(header[index] ?? '')) return false;
    const values = datedRows.map((cells) => cells[index]?.trim() ?? '').filter(Boolean);
    const isCode = (value: string): boolean => CURRENCY_CODES.has(value);
    return values.some(isCode) && values.every((value) => isCode(value) || AMBIGUOUS_CODES.includes(value));
  });
}

/** If `columns` has no currency, returns a remark for each column of codes that names one other than `currency`. */
export function listIgnoredCurrencies(header: string[], rows: Row[], { columns }: Layout, currency: string): Problem[] {
  if (columns.currency !== undefined) return [];
  const cellsByRow = rows.map(({ cells }) => cells);
  return findCurrencyColumns(header, cellsByRow, columns).flatMap((index) => {
    const getCode = ({ cells }: Row): string => cells[index]?.trim() ?? '';
    const foreignRow = rows.find((row) => CURRENCY_CODES.has(getCode(row)) && getCode(row) !== currency);
    if (!foreignRow) return [];
    const title = quoted(header[index] || `Column ${index + 1}`);
    const message = `${title} says ${getCode(foreignRow)}, but all amounts count as ${currency}. If they are not converted, set that column as Currency.`;
    return { row: foreignRow.number, message, unreadable: false };
  });
}
