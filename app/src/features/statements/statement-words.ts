import type { StatementKind } from '@fleet/core/statements/layout';
import type { Standing, StatementRow } from '@fleet/core/statements/report';
import { endSentence, type Format } from '../../ui/format';

export const rowNouns: Record<StatementKind, string> = {
  bank_statement: 'expense',
  toll_statement: 'toll',
  expense_sheet: 'expense',
  trip_sheet: 'trip',
};

export const sectionTitles = ['Check these', 'New', 'Left out before', 'Not costs', 'Already here'] as const;

export const sectionOf: Record<Standing, (typeof sectionTitles)[number]> = {
  match: 'Check these',
  toll_payment: 'Check these',
  counted_top_up: 'Check these',
  refund: 'Check these',
  changed: 'Check these',
  new: 'New',
  money_in: 'Not costs',
  transfer: 'Not costs',
  top_up: 'Not costs',
  unsettled: 'Not costs',
  left_out: 'Left out before',
  imported: 'Already here',
};

/** Why a row is not simply added, where its section does not say. */
export function remarkOn(
  { standing, amount, match, isFromEarlierFile }: StatementRow,
  format: Format,
): string | undefined {
  const otherAmount = match?.amount === undefined || match.amount === amount ? '' : ` (${format.money(match.amount)})`;
  const other = match && `your ${match.label} of ${format.day(match.date)}${otherAmount}`;
  const remarks: Partial<Record<Standing, string>> = {
    match: other && `Looks like ${endSentence(other)} Tick it only if it is another.`,
    toll_payment: 'Your toll statement already counts these tolls one by one.',
    counted_top_up: `A top-up. Ticked, it removes ${other}, so the tolls count once.`,
    refund: endSentence(`A refund${isFromEarlierFile ? ' from an earlier import' : ''}. Ticked, it comes off ${other}`),
    changed: other ? endSentence(`Ticked, it updates ${other}`) : 'Updates the one that is already here.',
    money_in: 'Money in',
    transfer: 'Card repayment or own transfer',
    top_up: 'Top-up of the toll account',
    unsettled: 'Not charged',
  };
  return remarks[standing];
}
