import { expect, test } from 'vitest';
import { sample } from '../server';
import { csv } from '../statements';
import { testProduct } from './phone';

const { server, openPhone } = testProduct();

async function openFile(host, contents) {
  const phone = await openPhone(host);
  await phone.tab('More');
  await phone.tap('Import');
  await phone.pickFile('Choose file', 'file.csv', contents);
  return phone;
}

test('the host ticks a card statement’s business rows, and the next one follows those choices', async () => {
  const host = await server.newHost();
  const car = await host.post('/vehicles', { name: 'Corolla' });
  await host.post('/vehicles', { name: 'Van' });
  await host.post('/expenses', { category: 'registration', amount: '312.44', startDate: '2026-12-21' });
  const phone = await openFile(host, sample('bank/card_purchases_positive.csv'));
  await phone.sees(/Description: “Merchant Name”.*Spending: positive amounts/);
  await phone.sees('Looks like your Registration expense of Dec 21');
  await phone.seesNo(/Tick all.*Check these/, 'button');
  await phone.seesFigure('Total to add', '$1,477.89');
  await phone.sees('10 expenses are Fleet-wide');
  await phone.sees('A refund. Ticked, it comes off your Maintenance expense of Nov 28');

  await phone.type('Search the rows', 'ocotillo');
  await phone.seesFigure('Less refunds', '$18.49');
  await phone.type('Search the rows', 'wash');
  await phone.choose(/^Car$/, 'Corolla');
  await phone.type('Search the rows', 'copper');
  await phone.tap('Untick all');
  await phone.type('Search the rows', 'grocer');
  await phone.tap('PALO VERDE GROCER');
  await phone.choose('Category:', 'Cleaning');
  await phone.tap('Business expense');
  await phone.pickFile('Choose another file', 'other.csv', csv('Date,Amount'));
  await phone.tap('Keep choosing');
  await phone.tap('Import 9 expenses');
  await phone.sees('9 new expenses, $1,495.60 in all');
  await phone.tap('6 expenses are Fleet-wide');
  await phone.sees(/OCOTILLO AUTO PARTS · 18\.49 refunded \$28\.39/, 'button');
  await phone.tap('Back');
  expect((await host.list('/expenses')).filter(({ vehicleId }) => vehicleId === car.id)).toHaveLength(3);

  const next = csv(
    'Merchant Name,Card Used For Transaction,Date,Time,Amount',
    'SUDSY SAGUARO CAR WASH,0077,01/06/2027,01:10 PM,15.00',
    'COPPER FUEL #0977,0077,01/05/2027,08:00 AM,30.00',
    'SUDSY SAGUARO CAR WASH,0077,12/16/2026,02:05 PM,14.00',
  );
  await phone.pickFile('Choose another file', 'next.csv', next);
  await phone.sees('Cleaning · Corolla');
  await phone.seesFigure('Already here', '1');
  await phone.tap('Import 1 expense');
  await phone.sees('1 new expense, $15.00 in all');
});

test('a toll statement leads to the tolls that are yet to be claimed', async () => {
  const host = await server.newHost();
  await host.upload('trip_earnings_export_20270107.csv');
  const phone = await openFile(host, sample('tolls/toll_statement_20270107.csv'));
  await phone.seesFigure('Total to add', '$78.75');
  await phone.tap('Import 15 tolls');
  await phone.sees('15 new tolls');
  await phone.tap('10 tolls are Fleet-wide');
  await phone.choose('Change 7700000304', 'Honda Odyssey');
  await phone.sees(/is your Honda Odyssey 2021\s+3 tolls/);
  await phone.tap('Back');
  await phone.tap('Keep choosing');
  await phone.tap('Import 3 tolls');
  await phone.tap('See tolls to claim');
  await phone.seesFigure('Not reimbursed yet', '$13.00');
  await phone.sees('This leaves out 7 tolls with no car');
  await phone.tap(/\$6.50 · Jan 1 · 6 days old/);
  await phone.seesFigure('Tolls paid', '$13.00');
  await phone.seesFigure('Reimbursed', '$0.00');
});

test('a toll repayment settles its claim and is a reimbursement, whatever its note says', async () => {
  const host = await server.newHost();
  const car = await host.post('/vehicles', { name: 'Corolla', tollTag: '77' });
  const times = { pickupAt: '2027-01-02T17:00Z', returnAt: '2027-01-04T17:00Z' };
  await host.post('/trips', { vehicleId: car.id, ...times, grossAmount: '100' });
  await host.upload('tolls.csv', csv('Date,Transponder,Plaza,Amount', '2027-01-03 09:00,77,North,6.50'));
  const phone = await openPhone(host);
  await phone.tab('More');
  await phone.tap('Tolls to claim');
  await phone.tap(/\$6.50 · Jan 3/);
  await phone.tap('Record repayment');
  await phone.sees('New toll repayment', 'heading');
  await phone.type('Note', 'Venmo from Rosa');
  await phone.save();
  await phone.seesFigure('To claim', '$0.00');
  await phone.goHome();
  await phone.tab('Finances');
  await phone.tab('Reports');
  await phone.sees('Reimbursements $6.50', 'button');
});

test('a spreadsheet with unclear dates asks, and its columns can be put right', async () => {
  const host = await server.newHost();
  const phone = await openFile(host, csv('Day,Item,Price,With tax', '03/04/2026,Floor mats,50.00,54.00'));
  await phone.tap('Day first');
  await phone.seesFigure('Total to add', '$50.00');
  await phone.tap('Change columns');
  await phone.choose('Amount:', 'With tax');
  await phone.tap('Done');
  await phone.tap('Import 1 expense');
  await phone.sees('$54.00 in all');
  expect(await host.list('/expenses')).toMatchObject([{ startDate: '2026-04-03', note: 'Floor mats' }]);

  await phone.pickFile('Choose another file', 'more.csv', csv('Day,Item,Price,With tax', '23/04/2026,Mints,5.00,5.40'));
  await phone.sees('Columns, as last time');
  await phone.seesFigure('Total to add', '$5.40');
});

test('a spreadsheet of trips brings its cars and its income', async () => {
  const host = await server.newHost();
  const phone = await openFile(
    host,
    csv('Car,Guest,Pickup,Return,Price', 'Jeep,Ann,2026-11-29,2026-12-03,400', 'Jeep,Bo,2026-12-20,2026-12-22,90'),
  );
  await phone.tap('Bo,', 'checkbox');
  await phone.tap('Import 1 trip');
  await phone.sees('1 car added: Jeep.');
  await phone.tap('See profit per car');
  await phone.seesFigure('Fleet net', '$200.00');
});

async function previewReversedToll() {
  const host = await server.newHost();
  const car = await host.post('/vehicles', { name: 'Corolla', tollTag: '77' });
  const times = { pickupAt: '2027-01-02T17:00Z', returnAt: '2027-01-04T17:00Z' };
  await host.post('/trips', { vehicleId: car.id, ...times, grossAmount: '100' });
  return openFile(
    host,
    csv(
      'Date,Transponder,Plaza,Amount',
      '2027-01-03 09:00,77,North,-6.50',
      '2027-01-03 15:00,77,South,-2.75',
      '2027-01-03 09:00,77,North,6.50',
    ),
  );
}

test('the preview shows the amount of a reversed toll', async () => {
  const phone = await previewReversedToll();
  await phone.seesFigure('Less refunds', '$6.50');
});

test('a reversed toll is subtracted from the tolls to claim', async () => {
  const phone = await previewReversedToll();
  await phone.tap('Import 2 tolls');
  await phone.tap('See tolls to claim');
  await phone.seesFigure('Not reimbursed yet', '$2.75');
});

test('the preview shows a reversal that was imported before its toll', async () => {
  const host = await server.newHost();
  const header = 'Date,Transponder,Plaza,Amount';
  await host.upload('january.csv', csv(header, '2027-01-03 09:00,77,North reversal,6.50'));
  const phone = await openFile(host, csv(header, '2026-12-20 09:00,77,North,-6.50'));
  await phone.sees('A refund from an earlier import. Ticked, it comes off your Tolls expense of Dec 20');
  await phone.seesFigure('Less refunds', '$6.50');
});

test('the sign of spending follows the column that the host sets as Amount', async () => {
  const host = await server.newHost();
  const phone = await openFile(host, csv('Date,Item,Price,Booked', '2026-12-14,Fuel,1.85,-61.00'));
  await phone.tap('Change columns');
  await phone.choose('Amount:', 'Booked');
  await phone.tap('Done');
  await phone.tap('Import 1 expense');
  await phone.sees('$61.00 in all');
  expect(await host.list('/expenses')).toMatchObject([{ amount: '61.00' }]);
});

test('the preview of trips explains a status that it does not understand', async () => {
  const file = csv('Car,Guest,Pickup,Return,Price,Status', 'Golf,Ann,2026-09-01,2026-09-03,90,gemahnt');
  const phone = await openFile(await server.newHost(), file);
  await phone.sees(/Status “gemahnt” is not understood/);
  await phone.seesNo(/does not say what is paid/);
});
