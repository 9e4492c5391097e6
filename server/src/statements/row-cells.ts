import type { Account } from '@fleet/core/account/account';
import type { DateOrder } from '@fleet/core/imports/upload';
import type { Cents } from '@fleet/core/money/cents';
import { type DecimalMark, symbolFits } from '@fleet/core/money/read-amount';
import { type Layout, type Role, roleNames } from '@fleet/core/statements/layout';
import { dayOf, instantOf, type LocalTime, toLocal } from '@fleet/core/time/zones';
import { quoted, readCellAmount, tidy, UnreadableRow } from '../uploads/cells';
import type { Row } from '../uploads/table';
import { readWrittenTime } from '../uploads/written-time';

type Direction = 'out' | 'in';

export interface RowFormat {
  layout: Layout;
  dateOrder: DateOrder;
  /** False if every date is at midnight, which is how spreadsheets and databases write a plain day. */
  datesHaveTimes: boolean;
  /** False if no amount is negative, in which case a sign says nothing about direction. */
  amountsHaveSigns: boolean;
  decimalMark: DecimalMark;
  account: Account;
}

/** A row's cells, by what they stand for. Each may throw `UnreadableRow`. */
export interface RowCells {
  text(role: Role): string;
  /** An amount marked DR is negative and one marked CR is positive, regardless of its own sign. */
  amount(role: Role): Cents;
  /** `usualTime` stands in where the file gives only a day. */
  time(dateRole: Role, timeRole: Role, usualTime: string): LocalTime;
}

/** Parts `2027-01-03T10:00:00Z` into the time as written and its offset. Most times have none. */
export function splitOffset(cell: string): [written: string, offset?: string] {
  const [, written, offset] = /^(.{8,40}:\d\d(?:\.\d+)?) ?(Z|UTC|[+-][01]\d:?[0-5]\d)$/.exec(cell) ?? [];
  return written && offset ? [written, offset.replace('UTC', 'Z')] : [cell];
}

/** Some banks write every amount without a sign, and its direction in a column of its own. */
export function directionOf(cell: string): Direction | undefined {
  if (/^(debit|dr\.?|withdrawal|d|soll|s)$/i.test(cell)) return 'out';
  return /^(credit|cr\.?|deposit|c|haben|h)$/i.test(cell) ? 'in' : undefined;
}

/** A leading or trailing DR or CR. The lookarounds exclude currency codes such as CRC and IDR. */
const DIRECTION_MARKER = /^(dr|cr)(?![a-z])\.?|(?<![a-z])(dr|cr)\.?$|\((dr|cr)\.?\)$/i;

/** Splits a `cell` such as `40.10 DR` into its amount and the direction that its marker states, if it has one. */
export function splitDirectionMarker(cell: string): { amountText: string; direction?: Direction } {
  const [marker] = DIRECTION_MARKER.exec(cell) ?? [];
  if (!marker || !/\d/.test(cell)) return { amountText: cell };
  return { amountText: cell.replace(DIRECTION_MARKER, ''), direction: /dr/i.test(marker) ? 'out' : 'in' };
}

/** Captures the separator of an amount such as `1.212`, which may group thousands or precede decimals. */
const AMBIGUOUS_SEPARATOR = /^\D*[1-9]\d{0,2}([.,])\d{3}[^\d.,]*$/;

export function rowCells({ cells }: Row, format: RowFormat): RowCells {
  const { layout, dateOrder, datesHaveTimes, decimalMark, account } = format;
  const nameOf = (role: Role): string => roleNames[layout.kind][role] ?? role;

  function text(role: Role): string {
    const cell = cells[layout.columns[role] ?? -1];
    return (cell && tidy(cell)) ?? '';
  }

  function amount(role: Role): Cents {
    const stated = text('currency');
    const isOther = !symbolFits(stated.toUpperCase(), account.currency);
    if (isOther)
      throw new UnreadableRow(`It is in ${quoted(stated)}, not ${account.currency}, the account’s currency.`, isOther);
    const { amountText, direction } = splitDirectionMarker(text(role));
    if (AMBIGUOUS_SEPARATOR.exec(amountText)?.[1] === decimalMark)
      throw new UnreadableRow(
        `${nameOf(role)} ${quoted(amountText)} could be in thousands or have three decimals. Write it with two decimals.`,
      );
    const cents = readCellAmount(amountText, nameOf(role), account.currency, decimalMark);
    if (!direction) return cents;
    return direction === 'out' ? 0 - Math.abs(cents) : Math.abs(cents);
  }

  function time(dateRole: Role, timeRole: Role, usualTime: string): LocalTime {
    if (!text(dateRole)) throw new UnreadableRow(`${nameOf(dateRole)} is empty.`);
    const [written, offset] = splitOffset(text(dateRole));
    const local = readWrittenTime(written, dateOrder);
    if (!local) throw new UnreadableRow(`${nameOf(dateRole)} ${quoted(written)} is not a date from 1990 to 2100.`);
    if (!text(timeRole) && datesHaveTimes && (written.includes(':') || !local.endsWith('T00:00')))
      return offset ? toLocal(instantOf(Date.parse(local + offset)), account.timezone) : local;

    const clock = (text(timeRole) || usualTime).replace(/^(\d\d?) ?(?=[ap]|uhr)/i, '$1:00 ');
    const timed = readWrittenTime(`${dayOf(local)} ${clock}`, dateOrder);
    if (!timed) throw new UnreadableRow(`${nameOf(timeRole)} ${quoted(text(timeRole))} is not a time of day.`);
    return timed;
  }

  return { text, amount, time };
}
