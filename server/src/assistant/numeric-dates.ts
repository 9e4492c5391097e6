import { monthName } from './wording';

/** `15.11.2026`, `11/15/26` or `15-11-2026`, or `15.11.` with no year. */
const DATE_PATTERN = /(?<![\d/]|\d\.)(\d\d?)([./-])(\d\d?)(?:\2(\d{4}|\d\d)|(?<=\.\d\d?)\.)(?!\d)/g;

/** The order that all of `dates` share. Dots imply day first; otherwise it takes a number above 12 to tell. */
function findDateOrder(dates: RegExpExecArray[]): 'dayFirst' | 'monthFirst' | undefined {
  if (dates.some(([, , , second]) => Number(second) > 12)) return 'monthFirst';
  if (dates.some(([, first, separator]) => Number(first) > 12 || separator === '.')) return 'dayFirst';
  return undefined;
}

/** Replaces each numeric date in `typed` with its month's name and year. An ambiguous or invalid date is kept. */
export function expandNumericDates(typed: string): { text: string; hasUnclearDate: boolean } {
  const order = findDateOrder([...typed.matchAll(DATE_PATTERN)]);
  const text = typed.replace(DATE_PATTERN, (date, first, _separator, second, year = '') => {
    const month = Number(order === 'dayFirst' ? second : first);
    const isAmbiguous = !order && Number(first) !== Number(second);
    if (isAmbiguous || month < 1 || month > 12) return date;
    const [name] = monthName(`2000-${String(month).padStart(2, '0')}`).split(' ');
    return ` ${name} ${year.length === 2 ? `20${year}` : year} `;
  });
  return { text, hasUnclearDate: text.search(DATE_PATTERN) !== -1 };
}
