import { describe, expect, test } from 'vitest';
import { testServer } from '../../../test/server';
import { csv, uploader } from '../../../test/statements';

const server = testServer();
const createHost = uploader({
  get url() {
    return server.url;
  },
  newHost: () => server.newHost({ currency: 'EUR' }),
});

async function previewFile(file, layout?) {
  const host = await createHost();
  return host.preview(file, { layout });
}

/** Returns the messages of the unreadable rows, keyed as `row 2`. */
async function getRowErrors(file, layout?) {
  const host = await createHost();
  return (await host.refusal(file, { layout }))?.fields;
}

async function importTrips(file) {
  const host = await createHost();
  await host.import(file);
  return host.list('/trips');
}

describe('the status of a past trip', () => {
  const buildSheet = (title, ...statuses) =>
    csv(
      `Car,Guest,Pickup,Return,Price,${title}`,
      ...statuses.map((each) => `Golf,Ann,2026-09-01,2026-09-03,90,${each}`),
    );

  test.each(['Payment pending', 'Outstanding', 'Overdue', 'Partly paid', 'No', 'nein', 'offen', 'nicht bezahlt', '✗'])(
    '“%s” leaves it pending',
    async (status) => {
      expect(await importTrips(buildSheet('Status', status))).toMatchObject([{ payoutState: 'pending' }]);
    },
  );

  test.each(['Paid', 'Paid in full', 'Paid via Venmo', 'Returned late', 'Trip completed', 'ja', '✓', ''])(
    '“%s” makes it paid',
    async (status) => {
      expect(await importTrips(buildSheet('Status', status))).toMatchObject([{ payoutState: 'paid' }]);
    },
  );

  test.each([
    'Rented',
    'Abgeschlossen',
    'Paid, deposit returned',
    'Completed - late return',
    'Paid 100%',
    'Paid on behalf of Bo',
  ])('“%s” leaves no doubt, and makes it paid', async (status) => {
    expect(await importTrips(buildSheet('Status', `"${status}"`))).toMatchObject([{ payoutState: 'paid' }]);
  });

  test.each(['abgesagt', 'Disputed', 'Late', 'Paid deposit only', 'Paid 50%', 'Paid?'])(
    '“%s” is not understood, and leaves it pending',
    async (status) => {
      expect(await importTrips(buildSheet('Status', status))).toMatchObject([{ payoutState: 'pending' }]);
    },
  );

  test('“storniert” cancels it', async () => {
    expect(await importTrips(buildSheet('Status', 'storniert'))).toMatchObject([
      { grossAmount: '0.00', cancelledAt: expect.any(String) },
    ]);
  });

  test('is named once in the preview if it is not understood', async () => {
    const { problems } = await previewFile(buildSheet('Status', 'Overdue', 'abgesagt', 'abgesagt'));
    expect(problems).toMatchObject([{ row: 3, unreadable: false, message: expect.stringContaining('“abgesagt”') }]);
  });

  test.each([
    ['Paid?', 'no'],
    ['Bezahlt', 'nein'],
    ['Invoice', 'Unpaid'],
  ])('is found in a column titled %s that says %s', async (title, status) => {
    expect(await importTrips(buildSheet(title, status))).toMatchObject([{ payoutState: 'pending' }]);
  });

  test('is not taken from a State column of postal codes', async () => {
    expect(await importTrips(buildSheet('State', 'AZ'))).toMatchObject([{ payoutState: 'paid' }]);
  });

  test('is taken from a State column of other words', async () => {
    expect(await importTrips(buildSheet('State', 'Disputed'))).toMatchObject([{ payoutState: 'pending' }]);
  });

  test('is taken from Status rather than from a State column before it', async () => {
    expect(await importTrips(buildSheet('State,Status', 'AZ,Cancelled'))).toMatchObject([{ grossAmount: '0.00' }]);
  });

  test('is not taken from an unrelated column of yes and no', async () => {
    expect(await importTrips(buildSheet('Damage', 'no'))).toMatchObject([{ payoutState: 'paid' }]);
  });
});

describe('the direction of money', () => {
  const EXPECTED_ROWS = [
    { amount: '61.00', standing: 'new' },
    { amount: '600.00', standing: 'money_in' },
  ];
  const MAPPED_LAYOUT = { columns: { date: 0, description: 1, amount: 2, direction: 3 } };
  const buildStatement = (titles, debit, credit) =>
    csv(`Tag;Text;${titles}`, `14.12.2026;Esso;${debit}`, `15.12.2026;Anna;${credit}`);

  test.each([
    ['Umsatz;Soll/Haben', '61,00;S', '600,00;H'],
    ['Umsatz;D/C', '61,00;D', '600,00;C'],
    ['Amount;Who', '-61,00;H', '600,00;S'],
    ['Soll;Haben', '-61,00;', ';600,00'],
    ['Haben;Soll', ';61,00', '600,00;'],
    ['Entrate;Uscite', ';-61,00', '600,00;'],
    ['Amount;Cleared', '-61,00;C', '600,00;C'],
  ])('is read from the columns %s', async (...cells) => {
    expect((await previewFile(buildStatement(...cells))).rows).toMatchObject(EXPECTED_ROWS);
  });

  test('is not guessed for an unsigned amount whose direction is not understood', async () => {
    const errors = await getRowErrors(buildStatement('Importe;Tipo', '61,00;Cargo', '600,00;Abono'), MAPPED_LAYOUT);
    expect(errors).toEqual({
      'row 2': expect.stringContaining('“Cargo”'),
      'row 3': expect.stringContaining('“Abono”'),
    });
  });

  test('follows the sign in a signed file whose direction is not understood', async () => {
    const report = await previewFile(buildStatement('Importe;Tipo', '-61,00;Cargo', '600,00;Abono'), MAPPED_LAYOUT);
    expect(report.rows).toMatchObject(EXPECTED_ROWS);
  });
});

describe('a column of currency codes', () => {
  const buildStatement = (titles, foreign, domestic) =>
    csv(`Datum;Text;${titles}`, `13.12.2026;Tankstelle;${foreign}`, `15.12.2026;Aral;${domestic}`);

  test.each([
    ['Betrag;Währung', '-80,00;CHF', '-51,00;EUR'],
    ['Devise;Montant;Solde', 'CHF;-80,00;900,00', 'EUR;-51,00;849,00'],
    ['Saldo;Währung;Betrag;Währung', '900,00;EUR;-80,00;CHF', '849,00;EUR;-51,00;EUR'],
  ])('keeps a foreign row out under the titles %s', async (...cells) => {
    expect(await getRowErrors(buildStatement(...cells))).toEqual({
      'row 2': expect.stringContaining('CHF'),
      currency: expect.stringContaining('CHF'),
    });
  });

  test.each([
    ['Betrag (EUR);Währung', '-85,00;CHF', '-51,00;EUR'],
    ['Amount;Original currency', '-85,00;CHF', '-51,00;EUR'],
    ['Amount;Applies to', '-85,00;ALL', '-51,00;'],
    ['Betrag;Währung;Umsatz', '-85,00;CHF;-80,00', '-51,00;;'],
  ])('does not refuse a converted amount under the titles %s', async (...cells) => {
    expect((await previewFile(buildStatement(...cells))).rows).toMatchObject([
      { amount: '85.00' },
      { amount: '51.00' },
    ]);
  });

  test('is named in the preview if it could belong to either of two amounts', async () => {
    const { problems } = await previewFile(buildStatement('Betrag;Währung;Umsatz', '-85,00;CHF;-80,00', '-51,00;;'));
    expect(problems).toMatchObject([{ unreadable: false, message: expect.stringContaining('“Währung” says CHF') }]);
  });
});

describe('numbers and totals', () => {
  const buildSheet = (...lines) => csv('Date;Item;Cost', '14.12.2026;Fuel;65,40', ...lines);

  test('an undated row that starts with “Balance” outside the date column is not a total', async () => {
    expect(await getRowErrors(buildSheet(';Balance and rotate tires;60,00'))).toEqual({
      'row 3': expect.stringContaining('empty'),
    });
  });

  test.each([
    ['12,- €', '12.00'],
    ['12,-', '12.00'],
    ['1.200,–', '1200.00'],
    ['1.212', '1212.00'],
  ])('%s beside a decimal comma is spending of %s', async (cell, amount) => {
    const { rows } = await previewFile(buildSheet(`15.12.2026;Parking;${cell}`));
    expect(rows[1]).toMatchObject({ amount, standing: 'new' });
  });

  test.each([
    ['1.212', '65'],
    ['1,212', '65,40'],
  ])('%s beside %s is refused as ambiguous', async (cell, otherCell) => {
    const file = csv('Date;Item;Cost', `14.12.2026;Fuel;${otherCell}`, `15.12.2026;Gearbox;${cell}`);
    expect(await getRowErrors(file)).toEqual({ 'row 3': expect.stringContaining('thousands') });
  });

  test('a time may end in “Uhr”', async () => {
    const file = csv('Car;Guest;Pickup;Return;Price', 'Golf;Ann;24.09.2026 09:30 Uhr;26.09.2026 18:00 Uhr;100');
    expect(await importTrips(file)).toMatchObject([{ pickupAt: '2026-09-24T16:30:00.000Z' }]);
  });

  test.each(['Summe;;99,00 €', 'Yhteensä;;75,40', 'Kontostand;31.12.2026;2.327,00'])(
    '%s is a total, not an error',
    async (line) => {
      const { problems } = await previewFile(buildSheet('15.12.2026;Parking;10,00', line));
      expect(problems).toMatchObject([{ row: 4, unreadable: false }]);
    },
  );

  test('a short balance row with no line break does not mark the file as cut off', async () => {
    const { problems } = await previewFile(buildSheet('Kontostand;2.327,00').trimEnd());
    expect(problems).toMatchObject([{ row: 3, unreadable: false }]);
  });

  test('an undated expense that equals the sum above it is still an error', async () => {
    const errors = await getRowErrors(buildSheet('15.12.2026;Parking;10,00', 'yesterday;Tyres;75,40'));
    expect(errors).toEqual({ 'row 4': expect.stringContaining('is not a date') });
  });
});

describe('a sheet with German titles', () => {
  const buildSheet = (category) => csv('Datum;Fahrzeug;Kategorie;Betrag', `14.12.2026;Golf;${category};65,40`);

  test.each(['Fuel', 'Tanken'])('keeps its car and the category “%s”', async (category) => {
    const host = await createHost();
    const car = await host.post('/vehicles', { name: 'Golf' });
    await host.post('/vehicles', { name: 'Van' });
    await host.import(buildSheet(category));
    expect(await host.list('/expenses')).toMatchObject([{ vehicleId: car.id, category: 'fuel', amount: '65.40' }]);
  });

  test('read as a bank statement leaves “Sonstiges” unticked', async () => {
    const host = await createHost();
    const layout = { kind: 'bank_statement', columns: { date: 0, description: 1, category: 2, amount: 3 } };
    expect((await host.preview(buildSheet('Sonstiges'), { layout })).rows).toMatchObject([{ ticked: false }]);
  });

  test('has a remark for a category that is not understood', async () => {
    const { problems } = await previewFile(buildSheet('Geschenke'));
    expect(problems).toMatchObject([{ row: 2, unreadable: false, message: expect.stringContaining('“Geschenke”') }]);
  });

  test('adds nothing if it was imported as a bank statement before', async () => {
    const host = await createHost();
    await host.import(buildSheet('Fuel'), { layout: { kind: 'bank_statement' }, rows: { 2: { ticked: true } } });
    expect(await host.import(buildSheet('Fuel'), { layout: {} })).toMatchObject({ created: 0 });
  });

  test.each([
    ['Datum;Kategorie;Betrag', '14.12.2026;Tanken;65,40', 'expense_sheet'],
    ['Datum;Empfänger;Kategorie;Betrag', '14.12.2026;Rewe;Lebensmittel;-65,40', 'bank_statement'],
    ['Startdatum;Enddatum;Fahrzeug;Betrag', '14.12.2026;16.12.2026;Golf;65,40', 'bank_statement'],
  ])('%s over %s is guessed to be of the kind %s', async (header, row, kind) => {
    expect(await previewFile(csv(header, row))).toMatchObject({ kind });
  });
});
