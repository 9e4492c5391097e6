import { yearOf } from '@fleet/core/reports/periods';
import { addMonths, type Day, type Month, monthNumber, monthOf } from '@fleet/core/time/days';
import { monthName } from './wording';

const YEAR_PATTERN = /\b(20\d\d|this year|last year)\b/;
// `12/2026` and `2026-12` have lost their punctuation. The lookarounds exclude the parts of a full date.
const MONTH_YEAR_PATTERN =
  /(?<!\b(?:\d\d?|(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)\w*) )\b(?:0?[1-9]|1[0-2]) 20\d\d\b/;
const YEAR_MONTH_PATTERN = /\b20\d\d (?:0?[1-9]|1[0-2])\b(?! \d\d?\b)/;
const NUMERIC_MONTH_PATTERN = new RegExp(`${MONTH_YEAR_PATTERN.source}|${YEAR_MONTH_PATTERN.source}`, 'g');

const formatMonthRange = (first: Month, last: Month): string => `${monthName(first)} to ${monthName(last)}`;
const formatQuarter = (firstMonth: Month): string => formatMonthRange(firstMonth, addMonths(firstMonth, 2));

function formatNumericMonth(text: string): string {
  const [first = '', second = ''] = text.split(' ');
  const [year, month] = first.length === 4 ? [first, second] : [second, first];
  return monthName(`${year}-${month.padStart(2, '0')}`);
}

/** The first month of `quarter` (1 to 4). Without `yearText`, it is the latest such quarter that has started. */
function getQuarterStart(quarter: number, yearText: string | undefined, today: Day): Month {
  const startInThisYear = addMonths(`${yearOf(today)}-01`, 3 * (quarter - 1));
  const startInLastYear = addMonths(startInThisYear, -12);
  if (yearText === undefined) return startInThisYear > today ? startInLastYear : startInThisYear;
  if (yearText === 'this year') return startInThisYear;
  if (yearText === 'last year') return startInLastYear;
  return yearText + startInThisYear.slice(4);
}

/** Rewrites numeric months, quarters, "year to date" and "previous month" in `text`, so that chrono can parse them. */
export function expandPeriodAliases(text: string, today: Day): string {
  const question = text
    .replace(/\b(?:previous|prior) (?=(?:\w+ )?(?:month|quarter|year)s?\b)/g, 'last ')
    .replace(/\bcurrent (?=(?:month|quarter|year)\b)/g, 'this ');
  const currentMonth = monthOf(today);
  const currentQuarterStart = addMonths(currentMonth, -(monthNumber(currentMonth) % 3));
  const yearText = YEAR_PATTERN.exec(question)?.[0];
  const lastQuarterStart = yearText ? getQuarterStart(4, yearText, today) : addMonths(currentQuarterStart, -3);
  return question
    .replace(NUMERIC_MONTH_PATTERN, formatNumericMonth)
    .replace(/\b(year to date|ytd)\b/g, formatMonthRange(`${yearOf(today)}-01`, currentMonth))
    .replace(/\bthis quarter\b/g, formatQuarter(currentQuarterStart))
    .replace(/\blast quarter\b/g, formatQuarter(lastQuarterStart))
    .replace(/\bq([1-4])(?: (20\d\d))?\b/g, (_match, quarter, quarterYear) =>
      formatQuarter(getQuarterStart(Number(quarter), quarterYear ?? yearText, today)),
    );
}
