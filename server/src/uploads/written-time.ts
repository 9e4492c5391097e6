import type { DateOrder } from '@fleet/core/imports/upload';
import { ALL_TIME, DAY_MS, dayNumber, monthNumber, monthStart } from '@fleet/core/time/days';
import { instantOf, type LocalTime } from '@fleet/core/time/zones';

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const CLOCK = /(?:t|,? (?:at )?)(\d{1,2}):(\d\d)(?::\d\d(?:\.\d+)?)? ?(?:([ap])\.? ?m\.?|uhr|h|hrs)?$/;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
const DATE =
  /^(\d+|[a-z]{3,9})(?:st|nd|rd|th)?[-/., ]+(\d+|[a-z]{3,9})(?:st|nd|rd|th)?[-/., ]+(\d+)$|^(\d{4})(\d\d)(\d\d)$/;
const SPREADSHEET_SERIAL = /^\d{5}([.,]\d+)?$/;
const SERIAL_OF_1970 = 25_569;

const pad = (value: number | string): string => String(value).padStart(2, '0');

/**
 * Reads a date, with or without a time, as platforms and spreadsheets write it: `2027-01-29 01:30 PM`,
 * `1/29/27 13:30`, `29.01.2027`, `Jan 29, 2027 at 1:30 p.m.`. `order` matters only to dates like `1/2/27`.
 */
export function readWrittenTime(written: string, order: DateOrder): LocalTime | undefined {
  if (written.length > 60) return undefined;
  const text = written.toLowerCase().replace(/\s+/g, ' ').trim();
  const local = SPREADSHEET_SERIAL.test(text) ? fromSerial(text) : fromParts(text, order);
  return local && local >= ALL_TIME.from && local.slice(0, 10) <= ALL_TIME.to ? local : undefined;
}

function fromSerial(text: string): LocalTime {
  const minutes = Math.round(((Number(text.replace(',', '.')) - SERIAL_OF_1970) * DAY_MS) / 60_000);
  return instantOf(minutes * 60_000).slice(0, 16);
}

function fromParts(text: string, order: DateOrder): LocalTime | undefined {
  const clock = CLOCK.exec(text);
  const [, hours = '0', minutes = '00', half] = clock ?? [];
  const hour = half ? (Number(hours) % 12) + (half === 'p' ? 12 : 0) : Number(hours);
  const day = readDay(text.slice(0, clock?.index).replace(WEEKDAY, ''), order);
  return day && Number(hours) <= (half ? 12 : 23) && minutes < '60' ? `${day}T${pad(hour)}:${minutes}` : undefined;
}

function readDay(text: string, order: DateOrder): string | undefined {
  const [a, b, c] = DATE.exec(text)?.slice(1).filter(Boolean) ?? [];
  if (!a || !b || !c) return undefined;
  const isName = (part: string): boolean => part >= 'a';
  const monthIsFirst = isName(a) || (!isName(b) && order === 'month-first');
  const [year, monthPart, date] = !isName(a) && a.length === 4 ? [a, b, c] : monthIsFirst ? [c, a, b] : [c, b, a];
  const month = isName(monthPart) ? MONTHS.indexOf(monthPart.slice(0, 3)) + 1 : Number(monthPart);
  const day = `${year.length === 2 ? `${year < '90' ? 20 : 19}${year}` : year}-${pad(month)}-${pad(date)}`;
  const isReal =
    day.length === 10 &&
    month >= 1 &&
    month <= 12 &&
    Number(date) >= 1 &&
    dayNumber(day) < monthStart(monthNumber(day) + 1);
  return isReal ? day : undefined;
}
