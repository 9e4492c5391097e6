import type { Account } from '../account/account';
import { type Cell, money, type Printout, type Table } from '../exports/printout';
import { type DateStyle, datesInWords, formatDateRange } from '../exports/written-dates';
import {
  isCorrection,
  type PartnerStatement,
  type StatementLine,
  type StatementSection,
  sumLines,
  sumSections,
} from './statement';
import { CARRIED_FORWARD, summaryOf, termsIn } from './statement-summary';

const isCost = ({ kind }: StatementLine): boolean => kind === 'cost';
const isIncome = (line: StatementLine): boolean => !isCost(line);

export function statementPrintout(
  statement: PartnerStatement,
  { email, currency }: Pick<Account, 'email' | 'currency'>,
  dates: DateStyle = datesInWords,
): Printout {
  const { partnerName, firstMonth, month, issuedOn, sections, payments, balance } = statement;
  const own = sections.filter((section) => !isCorrection(section, statement));
  const corrections = sections.filter((section) => isCorrection(section, statement));
  const tables: Table[] = [
    {
      title: 'Summary',
      columns: ['Item', 'Amount'],
      rows: summaryOf(statement).map(({ label, amount }) => [label, money(amount)]),
      total: ['Balance', money(balance)],
      note: balance < 0 ? CARRIED_FORWARD : `The balance is what was owed to you on ${dates.day(issuedOn)}.`,
    },
    sharesTable('Share by car', own, dates),
    linesTable('Trips and other income', own, isIncome, dates),
    linesTable('Costs', own, isCost, dates),
    sharesTable('Corrections to earlier statements', corrections, dates),
    changesTable(corrections, dates),
    paymentsTable(payments, dates),
  ];
  return {
    title: `Statement for ${partnerName}`,
    facts: [
      ['From', email],
      ['Period', formatDateRange(dates.month(firstMonth), dates.month(month))],
      ['Issued', dates.day(issuedOn)],
      ['Currency', currency],
    ],
    tables: tables.filter(({ rows }) => rows.length > 0),
    notes: [
      'A trip or a cost that spans months is split by day, and each month shows its own part.',
      'Income counts when it is earned, whether or not it has been paid out yet.',
      'The share is rounded once for each car and month.',
    ],
  };
}

function sharesTable(title: string, sections: StatementSection[], dates: DateStyle): Table {
  const rows = sections.map((section) => [
    dates.month(section.month),
    section.car,
    termsIn(section),
    money(sumLines(section.lines.filter(isIncome))),
    money(sumLines(section.lines.filter(isCost))),
    money(section.share),
  ]);
  const total = ['Total', null, null, null, null, money(sumSections(sections))];
  return { title, columns: ['Month', 'Car', 'Terms', 'Income', 'Costs', 'Share'], rows, total };
}

const lineColumns = ['Month', 'Car', 'Item', 'Dates'];
const lineCells = (
  { month, car }: StatementSection,
  { label, from, to, part }: StatementLine,
  dates: DateStyle,
): Cell[] => [
  dates.month(month),
  car,
  part ? `${label} (${part})` : label,
  formatDateRange(dates.day(from), dates.day(to)),
];

function linesTable(
  title: string,
  sections: StatementSection[],
  belongs: (line: StatementLine) => boolean,
  dates: DateStyle,
): Table {
  const rows = sections.flatMap((section) =>
    section.lines.filter(belongs).map((line) => [...lineCells(section, line, dates), money(line.amount)]),
  );
  const sum = sumLines(sections.flatMap(({ lines }) => lines.filter(belongs)));
  return { title, columns: [...lineColumns, 'Amount'], rows, total: ['Total', null, null, null, money(sum)] };
}

function changesTable(corrections: StatementSection[], dates: DateStyle): Table {
  const rows = corrections.flatMap((section) =>
    section.lines.map((line) => [
      ...lineCells(section, line, dates),
      money(line.before),
      money(line.before + line.amount),
    ]),
  );
  return { title: 'What changed', columns: [...lineColumns, 'Was', 'Now'], rows };
}

function paymentsTable(payments: StatementLine[], dates: DateStyle): Table {
  const rows = payments.map(({ from, label, before, amount }) => [
    dates.day(from),
    before ? `${label}, corrected` : label,
    money(amount),
  ]);
  return {
    title: 'Payments',
    columns: ['Date', 'Item', 'Amount'],
    rows,
    total: ['Total', null, money(sumLines(payments))],
  };
}
