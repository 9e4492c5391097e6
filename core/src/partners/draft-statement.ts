import { groupBy, sortBy } from '../collections';
import type { Cents } from '../money/cents';
import { ALL_TIME, addMonths, type Day, earlierOf, type Month, monthOf, monthPeriod } from '../time/days';
import type { Dealings } from './dealings';
import { earnedUntil } from './earned';
import { termsOf } from './share';
import { type StatementContent, type StatementLine, type StatementSection, sumLines, sumSections } from './statement';

/** The first month that no statement covers. There is none until the partner has a share. */
export function nextMonthOf({ statements, cars }: Dealings): Month | undefined {
  const last = statements.at(-1);
  return last ? addMonths(last.month, 1) : cars.map(({ share }) => monthOf(share.startDate)).sort()[0];
}

/**
 * A statement is today's books up to the end of its month, less all that earlier statements said. So together
 * they always equal the books, and whatever changed in an earlier month is left over as a correction.
 * Payments count up to the day of issue, so it never asks for money that the partner already has.
 */
export function draftStatement(dealings: Dealings, month: Month, issuedOn: Day): StatementContent {
  const { partner, cars, statements, currency } = dealings;
  const lastDay = monthPeriod(month).to;
  const sections = unstatedSections(
    cars.flatMap((car) => earnedUntil(lastDay, car, currency)),
    statements.flatMap((statement) => statement.sections),
  );
  const payments = unstatedPayments(dealings, issuedOn);
  const broughtForward = statements.at(-1)?.balance ?? 0;
  return {
    partnerId: partner.id,
    partnerName: partner.name,
    month,
    firstMonth: earlierOf(nextMonthOf(dealings) ?? month, month),
    broughtForward,
    sections,
    payments,
    balance: broughtForward + sumSections(sections) + sumLines(payments),
  };
}

/** The last statement's balance, less what was paid since. */
export function owedNow(dealings: Dealings): Cents {
  return (dealings.statements.at(-1)?.balance ?? 0) + sumLines(unstatedPayments(dealings, ALL_TIME.to));
}

function unstatedPayments({ payments, statements }: Dealings, lastDay: Day): StatementLine[] {
  const made = payments.filter(({ date }) => date <= lastDay);
  const about = { kind: 'payment', label: 'Payment', before: 0 } as const;
  return unstatedLines(
    made.map(({ id, date, amount }) => ({ ...about, recordId: id, from: date, to: date, amount: 0 - amount })),
    statements.flatMap((statement) => statement.payments),
  );
}

function unstatedSections(current: StatementSection[], stated: StatementSection[]): StatementSection[] {
  const sections = paired(current, stated, ({ shareId, month }) => shareId + month).map(({ latest, now, before }) => {
    const terms = termsOf(before.at(-1) ?? latest);
    return {
      ...latest,
      termsBefore: terms === termsOf(latest) ? null : terms,
      lines: unstatedLines(now.flatMap(linesOf), before.flatMap(linesOf)),
      share: sumSections(now) - sumSections(before),
    };
  });
  return sortBy(
    sections.filter(({ lines, share }) => lines.length > 0 || share !== 0),
    ({ month, car, shareId }) => `${month} ${car} ${shareId}`,
  );
}

const linesOf = ({ lines }: StatementSection): StatementLine[] => lines;

function unstatedLines(current: StatementLine[], stated: StatementLine[]): StatementLine[] {
  // Nearly every earlier month is just as it was stated.
  const amounts = new Map(stated.map(({ recordId, amount }) => [recordId, amount]));
  if (current.length === stated.length && current.every(({ recordId, amount }) => amounts.get(recordId) === amount))
    return [];

  const lines = paired(current, stated, ({ recordId }) => recordId).flatMap(({ latest, now, before }) => {
    const amount = sumLines(now) - sumLines(before);
    return amount === 0 ? [] : [{ ...latest, amount, before: sumLines(before) }];
  });
  return sortBy(lines, ({ kind, from, recordId }) => `${kind === 'cost'} ${from} ${recordId}`);
}

/** For each thing that is in the books or was ever stated: its latest description, and its entries on each side. */
function paired<Item>(
  current: Item[],
  stated: Item[],
  keyOf: (item: Item) => string,
): { latest: Item; now: Item[]; before: Item[] }[] {
  const [now, before] = [groupBy(current, keyOf), groupBy(stated, keyOf)];
  const latestOfEach = new Map([...stated, ...current].map((item) => [keyOf(item), item]));
  return [...latestOfEach].map(([key, latest]) => ({ latest, now: now.get(key) ?? [], before: before.get(key) ?? [] }));
}
