import { sumOf } from '@fleet/core/collections';
import { fromDecimal, toDecimal } from '@fleet/core/money/cents';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sample, testServer } from '../../../test/server';
import { csv, uploader } from '../../../test/statements';

const server = testServer();
const newHost = uploader(server);
const CARD = sample('bank/card_purchases_positive.csv');
const CHECKING = sample('bank/checking_spending_negative.csv');
const statement = (...rows) => csv('Date,Description,Amount', ...rows);
const tally = (rows) => ({ rows: rows.length, total: toDecimal(sumOf(rows, ({ amount }) => fromDecimal(amount))) });
const tickAll = ({ rows }) => ({ rows: Object.fromEntries(rows.map(({ row }) => [row, { ticked: true }])) });

test.each(Object.entries(JSON.parse(sample('bank/expected.json'))))(
  '%s gives its expected values',
  async (name, expected) => {
    const host = await newHost();
    const preview = await host.preview(sample(`bank/${name}`));
    const { kind, layout, header, rows } = preview;
    const titleOf = (role) => header[layout.columns[role]].title;
    const moneyIn = rows.filter(({ standing }) => standing === 'money_in' || standing === 'refund');
    const dates = rows.map(({ date }) => date).sort();
    const { moneyOut, moneyIn: allIn, ...rest } = expected;
    expect(kind).toBe('bank_statement');
    expect({
      rows: rows.length,
      moneyOutSign: layout.spending,
      dateColumn: titleOf('date'),
      descriptionColumn: titleOf('description'),
      amountColumn: titleOf('amount'),
      firstDate: dates[0],
      lastDate: dates.at(-1),
      turoDeposits: tally(moneyIn.filter(({ description }) => description.includes('TURO'))),
      refunds: tally(moneyIn.filter(({ description }) => !description.includes('TURO'))),
      transfersBetweenOwnAccounts: tally(rows.filter(({ standing }) => standing === 'transfer')),
      identicalRowPairs: rows.length - new Set(rows.map((row) => row.date + row.description + row.amount)).size,
    }).toEqual(rest);
    expect(fromDecimal(tally(rows).total)).toBe(fromDecimal(moneyOut.total) + fromDecimal(allIn.total));
    expect(await host.list('/expenses')).toEqual([]);
  },
);

test('deposits, refunds and repayments are never expenses, even when ticked', async () => {
  const host = await newHost();
  expect(await host.import(CHECKING, tickAll(await host.preview(CHECKING)))).toMatchObject({
    created: 9,
    total: '2422.48',
  });
  expect(await host.import(CARD, tickAll(await host.preview(CARD)))).toMatchObject({ created: 12, total: '1873.50' });
  expect((await host.finances()).total).toEqual({ income: '0.00', expenses: '4277.49', net: '-4277.49' });
});

test('with no options, what reads as a car’s cost is added, twins included, and only once', async () => {
  const host = await newHost();
  expect(await host.upload('card.csv', CARD)).toMatchObject({ kind: 'bank_statement', created: 11, problems: [] });
  expect(await host.upload('card.csv', CARD)).toMatchObject({ created: 0, updated: 0, unchanged: 12 });
  const expenses = await host.list('/expenses');
  expect(expenses.filter(({ startDate }) => startDate === '2026-12-16')).toHaveLength(2);
  expect(Object.fromEntries(expenses.map(({ note, category }) => [note.split(' ')[0], category]))).toEqual({
    COPPER: 'fuel',
    VEHICLE: 'registration',
    SUDSY: 'cleaning',
    SMPTA: 'tolls',
    OCOTILLO: 'maintenance',
    MIRAGE: 'cleaning',
    ROADRUNNER: 'maintenance',
    QUICKQUAIL: 'maintenance',
  });
});

test('statements that overlap by whole days add each row once, in any order', async () => {
  const purchase = fc.record({ day: fc.integer({ min: 10, max: 16 }), amount: fc.constantFrom(14, 20) });
  const range = fc.tuple(fc.integer({ min: 10, max: 16 }), fc.integer({ min: 0, max: 4 }));
  const property = fc.asyncProperty(
    fc.array(purchase, { minLength: 6 }),
    fc.array(range, { minLength: 2, maxLength: 4 }),
    async (all, ranges) => {
      const host = await newHost();
      const files = ranges.map(([from, days]) => all.filter(({ day }) => day >= from && day <= from + days));
      for (const rows of files.filter(({ length }) => length))
        await host.import(statement(...rows.map(({ day, amount }) => `2026-12-${day},CAR WASH,-${amount}.00`)));
      expect((await host.finances()).total.expenses).toBe(`${sumOf(new Set(files.flat()), ({ amount }) => amount)}.00`);
    },
  );
  await fc.assert(property, { numRuns: 6 });
});

test('a row like an expense already there is flagged, and one expense accounts for one row', async () => {
  const host = await newHost();
  await host.post('/expenses', { category: 'cleaning', amount: '14.00', startDate: '2026-12-14' });
  const { rows } = await host.preview(CARD);
  expect(rows.filter(({ amount }) => amount === '14.00')).toMatchObject([
    { standing: 'match', ticked: false, match: { date: '2026-12-14' } },
    { standing: 'new', ticked: true },
    { standing: 'new', ticked: true },
  ]);
  expect(await host.import(CARD, { rows: { 4: { ticked: true } } })).toMatchObject({ created: 11 });
});

test('an imported expense that the host edits or deletes does not come back', async () => {
  const host = await newHost();
  await host.import(CARD);
  const [first, second] = await host.list('/expenses');
  await host.delete(`/expenses/${first.id}`);
  await host.patch(`/expenses/${second.id}`, { amount: '1.00', startDate: '2020-01-01' });
  expect(await host.import(CARD)).toMatchObject({ created: 0, unchanged: 11 });
});

test('a merchant’s choice is remembered, in that account alone, and outlives its car', async () => {
  const [host, other] = [await newHost(), await newHost()];
  const { id: vehicleId } = await host.post('/vehicles', { name: 'Corolla' });
  await host.import(statement('2026-11-20,ACME SUPPLY #12,-9.00', '2026-11-21,COPPER FUEL,-30.00'), {
    rows: { 2: { ticked: true, category: 'cleaning', vehicleId }, 3: { ticked: false } },
  });
  const next = statement('2026-12-20,POS DEBIT Acme Supply #977,-11.00', '2026-12-21,COPPER FUEL,-31.00');
  expect((await host.preview(next)).rows).toMatchObject([
    { ticked: true, category: 'cleaning', vehicleId },
    { ticked: false },
  ]);
  expect((await other.preview(next)).rows).toMatchObject([{ ticked: false }, { ticked: true }]);
  expect(await other.refusal(next, { rows: { 3: { vehicleId } } })).toMatchObject({ code: 'unknown_reference' });
  await host.delete(`/vehicles/${vehicleId}`);
  expect((await host.preview(next)).rows[0]).toMatchObject({ ticked: true, vehicleId: null });
});

test('a layout that the host set is used for the next file with that header', async () => {
  const host = await newHost();
  const layout = { kind: 'bank_statement', columns: { date: 0, description: 1, amount: 3 }, spending: 'positive' };
  await host.import(csv('A,B,C,D', '2026-11-20,FUEL,900.00,12.00'), { layout });
  expect(await host.upload('next.csv', csv('A,B,C,D', '2026-12-20,FUEL,880.00,20.00'))).toMatchObject({
    layoutIsRemembered: true,
    total: '20.00',
  });
});

test.each([
  [
    'debit and credit columns',
    'Posted Date,Transaction Date,Description,Debit,Credit',
    '1/2/27,12/30/26,SHELL,"$1,040.50",',
    '1/3/27,1/2/27,ACME,,9.00',
  ],
  [
    'withdrawals and deposits',
    'Date,Payee,Withdrawal,Deposit,Balance',
    '2026-12-30,SHELL,-1040.50,0.00,5',
    '2027-01-02,ACME,0.00,9.00,14',
  ],
  [
    'a direction column',
    'Date,Description,Amount,Type',
    '2026-12-30,SHELL,1040.50,Debit',
    '2027-01-02,ACME,9.00,Credit',
  ],
  ['semicolons', 'Date;Description;Amount, USD', '2026-12-30;SHELL;-1040,50', '2027-01-02;ACME;9'],
  [
    'an opening balance',
    'Date,Description,Amount',
    '12/01/2026,Beginning balance,',
    '12/30/2026,SHELL,-1040.50',
    '01/02/2027,ACME,9',
  ],
  ['no header', '"12/30/2026","-1040.50","*","","SHELL"', '"01/02/2027","9.00","*","","ACME"'],
  ['German titles', 'Buchungstag;Verwendungszweck;Umsatz', '30.12.2026;SHELL;-1.040,50', '02.01.2027;ACME;9,00'],
  [
    'a summary above',
    'Statement date,01/07/2027,Amount due,40.00',
    '',
    'Date,Details,Amount',
    '30 Dec 2026,SHELL,(1040.50)',
    '2 Jan 2027,ACME,9',
    'Total,,-1031.50',
  ],
  ['times in UTC', 'Date,Name,Amount', '2026-12-31T02:00:00Z,SHELL,-1040.50', '2027-01-02T20:00:00Z,ACME,9.00'],
])('a statement with %s is read unaided', async (_, ...lines) => {
  const { kind, rows } = await (await newHost()).preview(csv(...lines));
  expect(kind).toBe('bank_statement');
  expect(rows).toMatchObject([
    { date: '2026-12-30', description: 'SHELL', amount: '1040.50', standing: 'new', ticked: true },
    { date: '2027-01-02', amount: '9.00', standing: 'money_in' },
  ]);
});

test('a Mac’s line endings are told from a line break inside a cell', async () => {
  const file = 'Date,Description,Amount\r2026-12-20,"SHELL\nPHOENIX",-5.00\r2026-12-21,SHELL,-6.00\r';
  expect(await (await newHost()).preview(file)).toMatchObject({ created: 2, total: '11.00' });
});

test('dates that could be day-first or month-first are asked about', async () => {
  const host = await newHost();
  const file = statement('01/02/2026,SHELL,-5.00');
  expect(await host.refusal(file)).toMatchObject({ code: 'ambiguous_dates' });
  await host.upload('bank.csv', file, '&dateOrder=day-first');
  expect(await host.list('/expenses')).toMatchObject([{ startDate: '2026-02-01' }]);
});

test.each([
  ['2026-12-21,SHELL,lots\n', 'Amount “lots” is not an amount'],
  ['2026-12-21,SHELL,-€5.00\n', 'is not in USD'],
  ['2026-12-21,SHELL,\n', 'Amount is empty'],
  ['2026-13-45,SHELL,-5.00\n', 'is not a date'],
  ['2026-12-21,SHELL,-1,205.00\n', 'more than the header’s 3 columns'],
  ['2026-12-21,SHELL,-12', 'may be cut off'],
])('the row %j saves nothing, unless the host leaves it out', async (row, message) => {
  const host = await newHost();
  const file = statement('2026-12-20,SHELL,-5.00') + row;
  expect((await host.refusal(file)).fields['row 3']).toContain(message);
  expect(await host.list('/expenses')).toEqual([]);
  expect(await host.upload('bank.csv', file, '&skipUnreadable=true')).toMatchObject({ created: 1 });
});

test('a choice for each of 10,000 rows is taken, and over 50,000 rows are refused', async () => {
  const host = await newHost();
  const rows = (count) => Array.from({ length: count }, (_, at) => `2026-12-20,SHOP ${at},-1.00`).join('\n');
  const choices = tickAll({ rows: Array.from({ length: 10_000 }, (_, at) => ({ row: at + 2 })) });
  expect(await host.import(statement(rows(10_000)), choices)).toMatchObject({ created: 10_000, total: '10000.00' });
  expect(await host.refusal(statement(rows(50_001)))).toMatchObject({ code: 'too_large' });
});

test('a malformed form or choice is refused', async () => {
  const host = await newHost();
  const { status } = await host.send('POST', '/uploads', 'no parts', {
    'Content-Type': 'multipart/form-data; boundary=x',
  });
  expect(status).toBe(400);
  expect(await host.refusal(CARD, { rows: { 2: { category: 'snacks' } } })).toMatchObject({ code: 'invalid' });
});
