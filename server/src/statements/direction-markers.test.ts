import { readAmount } from '@fleet/core/money/read-amount';
import { expect, test } from 'vitest';
import { testServer } from '../../../test/server';
import { csv, uploader } from '../../../test/statements';

const createHost = uploader(testServer());
const buildStatement = (debit, credit) =>
  csv('Date,Description,Amount', `2026-12-30,ACME,${debit}`, `2027-01-02,GLOBEX,${credit}`);
const EXPECTED_ROWS = [
  { amount: '40.10', standing: 'new' },
  { amount: '9.00', standing: 'money_in' },
];

async function previewRows(file, choices) {
  const host = await createHost();
  return (await host.preview(file, choices)).rows;
}

test.each([
  ['40.10 DR', '9.00 CR'],
  ['40.10dr', '9cr'],
  ['40.10 Dr.', '9.00 Cr.'],
  ['DR 40.10', 'CR9.00'],
  ['Dr. $40.10', 'cr.9.00'],
  ['40.10(Dr)', '9.00 USD (Cr)'],
  ['40.10', '9.00 CR'],
  ['40.10 DR', '9.00'],
  ['-40.10', '9.00 CR'],
  ['-40.10 DR', '-9.00 CR'],
])('%s is read as spending and %s as money in', async (debit, credit) => {
  expect(await previewRows(buildStatement(debit, credit))).toMatchObject(EXPECTED_ROWS);
});

test.each(['negative', 'positive'])('DR and CR override a layout whose spending is %s', async (spending) => {
  expect(await previewRows(buildStatement('40.10 DR', '9.00 CR'), { layout: { spending } })).toMatchObject(
    EXPECTED_ROWS,
  );
});

test.each([
  ['a file with no header', '2026-12-30,ACME,40.10 DR', '2027-01-02,GLOBEX,9.00 CR'],
  ['two columns', 'Date,Details,Debit,Credit', '2026-12-30,ACME,40.10 DR,', '2027-01-02,GLOBEX,,9.00 CR'],
  ['the opposite columns', 'Date,Details,Debit,Credit', '2026-12-30,ACME,,40.10 DR', '2027-01-02,GLOBEX,9.00 CR,'],
  ['a column of their own', 'Date,Details,Amount,Type', '2026-12-30,ACME,40.10,Dr.', '2027-01-02,GLOBEX,9.00,Cr.'],
])('DR and CR are read in %s', async (_, ...lines) => {
  expect(await previewRows(csv(...lines))).toMatchObject(EXPECTED_ROWS);
});

test('a toll marked CR reverses the toll marked DR', async () => {
  const host = await createHost();
  const rows = ['2026-12-02 08:15,77,North,6.50 DR', '2026-12-02 08:15,77,North,2.00 CR'];
  await host.import(csv('Date,Transponder,Plaza,Amount', ...rows));
  expect(await host.list('/expenses')).toMatchObject([{ amount: '4.50' }]);
});

test.each(['40.10 IDR', 'CRC 40.10'])('the currency code in %s is not read as DR or CR', async (amount) => {
  const host = await createHost();
  expect((await host.refusal(buildStatement(amount, '9.00'))).message).toContain('is not in USD');
});

test.each(['DR 40.10 CR', 'DR', '40 DR 10'])('%s is refused', async (amount) => {
  const host = await createHost();
  expect((await host.refusal(buildStatement(amount, '9.00'))).message).toContain('is not an amount');
});

test.each(['40.10 DR', 'CR 40.10'])('the parser that forms use refuses %s', (text) => {
  expect(readAmount(text, '.')).toHaveProperty('problem');
});
