import { test } from 'vitest';
import { tab, tap, type } from '../../dev/tour/tour';
import { hostWithMail } from '../sample-mail';
import { sample } from '../server';
import { csv } from '../statements';
import { inspect, inspectEach } from './inspect';
import { testProduct } from './phone';

// What the tour of a filled account never meets.

const { server, openPhone } = testProduct();

const sees = (name, role) => (phone) => phone.sees(name, role);

test('signing in has no serious accessibility fault', async () => {
  const phone = await openPhone();
  await phone.signIn({ email: 'nobody@example.com', password: 'a wrong password' });
  await phone.sees('Wrong email or password');
  await inspect(phone, 'Sign in');
  await phone.tap('Forgot password');
  await inspect(phone, 'Forgot password');
});

test('an empty account has no serious accessibility fault', async () => {
  const underMore = [
    'Tasks',
    'Guests',
    'Partners',
    'Messages',
    'Recurring costs',
    'Tolls to claim',
    'Needs review',
    'Payouts',
  ];
  await inspectEach(await openPhone(await server.newHost()), {
    'Empty Dashboard': [],
    'Empty Trips': [tab('Trips')],
    'Empty Calendar': [tab('Trips'), tab('Calendar')],
    'Empty Fleet': [tab('Fleet')],
    'Empty Finances': [tab('Finances')],
    'Empty Cash calendar': [tab('Finances'), tab('Cash calendar')],
    'Empty Reports': [tab('Finances'), tab('Reports')],
    ...Object.fromEntries(underMore.map((name) => [`Empty ${name}`, [tab('More'), tap(name)]])),
  });
});

test('errors, questions and waiting edits have no serious accessibility fault', async () => {
  const host = await hostWithMail(server);
  await host.mail(3);
  const [car] = await host.list('/vehicles');
  const times = { pickupAt: '2027-03-01T17:00:00Z', returnAt: '2027-03-04T17:00:00Z' };
  await host.post('/trips', { vehicleId: car.id, grossAmount: '300.00', ...times });
  const phone = await openPhone(host);
  await phone.page.context().setOffline(true);
  const toExpenseForm = [tap(/^Add$/), tap('Expense')];
  const toPrivateTrip = [tab('Trips'), tap('Private trip')];
  await inspectEach(phone, {
    'A booking with no car': [tap('1 booking needs a car')],
    'Private trip': toPrivateTrip,
    'Cancel a trip': [...toPrivateTrip, tap('Cancel trip')],
    'Delete a car': [...toPrivateTrip, tap('Car:'), tap('Edit'), tap('Delete car')],
    'Form errors': [...toExpenseForm, type('Amount', '1.234,5.6'), tap('Save'), sees('Not saved')],
    'Discard a form': [...toExpenseForm, type('Amount', '5'), tap('Back')],
    'Saved offline': [...toExpenseForm, type('Amount', '5'), (each) => each.save()],
    'A change that waits': [tab('More'), tap('Profile'), tap('Unsent changes')],
  });
});

test('importing has no serious accessibility fault', async () => {
  const host = await server.newHost();
  await host.upload('trip_earnings_export_20261220.csv');
  const choose = (contents, shown = sees(/^Import \d/, 'button')) => [
    tab('More'),
    tap('Import'),
    (phone) => phone.pickFile('Choose file', 'file.csv', contents),
    shown,
  ];
  const tripExport = choose(sample('turo/trip_earnings_export_20270107.csv'));
  const card = choose(sample('bank/card_purchases_positive.csv'));
  await inspectEach(await openPhone(host), {
    'An unreadable file': choose(csv('Dear diary'), ({ page }) => page.getByRole('alert').waitFor()),
    'Trip export preview': tripExport,
    'Trip export imported': [...tripExport, tap(/^Import \d/), sees('See profit per car')],
    'Ledger preview': choose(sample('turo/earnings_export_20270107.csv')),
    'Card statement preview': card,
    'Statement columns': [...card, tap('Change columns')],
    'Toll statement preview': choose(sample('tolls/toll_statement_20270107.csv')),
  });
});
