import { FILE_SENDER } from '@fleet/core/mail/review-item';
import { emptyBooks, put, withChanges } from '@fleet/core/records/books';
import { expect, test } from 'vitest';
import { createFormat, dotted } from '../../ui/format';
import { describeEdit } from './describe-edit';

const ID = '00000000-0000-4000-8000-000000000001';
const format = createFormat({ currency: 'USD', distanceUnit: 'mi' }, '2027-01-07');
const books = withChanges(emptyBooks, [
  put('vehicles', { id: ID, name: 'Corolla' }),
  put('partners', { id: ID, name: 'Robin' }),
  put('partnerPayments', { id: ID, partnerId: ID, date: '2027-01-03' }),
  put('trips', { id: ID, vehicleId: ID, pickupLocal: '2027-01-09T10:00' }),
  put('expenses', { id: ID, vehicleId: null, category: 'insurance', startDate: '2027-01-05' }),
  put('receipts', { id: ID, expenseId: ID }),
  put('reviewItems', { id: ID, sender: 'noreply@example.com', subject: 'Your booking' }),
  put('reviewItems', { id: 'file', sender: FILE_SENDER, subject: 'trips.csv' }),
]);

const getDescription = (edit) => describeEdit({ id: ID, ...edit }, books, emptyBooks, 'America/Phoenix', format);
const getDetails = (edit) => getDescription(edit).details.map(({ label, value }) => `${label}: ${value}`);

test('dismissing a file under Needs review names the file', () => {
  const edit = { action: 'update', kind: 'reviewItems', id: 'file', fields: { dismissed: true } };
  expect(getDescription(edit)).toEqual({ title: 'Dismiss file', subject: 'trips.csv', details: [] });
});

test('an unsent deletion names its record, which only the copy still has', () => {
  const edit = { action: 'delete', kind: 'vehicles', id: ID };
  expect(describeEdit(edit, emptyBooks, books, 'America/Phoenix', format).subject).toBe('Corolla');
});

test.each([
  ['Dismiss mail · Your booking', 'update', 'reviewItems', { dismissed: true }],
  ['Put mail back under Needs review · Your booking', 'update', 'reviewItems', { dismissed: false }],
  ['Make a trip from mail · Your booking', 'update', 'reviewItems', { tripId: ID }],
  ['Open Gmail’s forwarding confirmation', 'update', 'mailboxes', { linkOpened: true }],
  ['Mark messages read', 'update', 'threads', { readUpTo: 4 }],
  ['Edit settings', 'update', 'accounts', { distanceUnit: 'km' }],
  ['Talk to a person', 'create', 'messages', { handTo: 'person' }],
  ['Back to the assistant', 'create', 'messages', { handTo: 'assistant' }],
  ['New message', 'create', 'messages', { body: 'Hello' }],
  ['Cancel trip · Corolla · Jan 9', 'update', 'trips', { platformFee: '0', cancelledAt: '2027-01-07T19:00:00.000Z' }],
  ['Restore trip · Corolla · Jan 9', 'update', 'trips', { cancelledAt: null }],
  ['New trip', 'create', 'trips', { vehicleId: ID, cancelledAt: null, payoutState: 'paid' }],
  ['Mark trip paid · Corolla · Jan 9', 'update', 'trips', { payoutState: 'paid' }],
  ['Mark task done', 'update', 'tasks', { done: true }],
  ['Archive car · Corolla', 'update', 'vehicles', { status: 'inactive' }],
  ['New blocked days', 'create', 'blocks', { vehicleId: ID }],
  ['Delete expense · Insurance · Jan 5', 'delete', 'expenses', undefined],
  ['Delete receipt · Insurance · Jan 5', 'delete', 'receipts', undefined],
  ['Delete payment · Robin · Jan 3', 'delete', 'partnerPayments', undefined],
])('an edit has the heading “%s”', (expected, action, kind, fields) => {
  const { title, subject } = getDescription({ action, kind, fields });
  expect(dotted(title, subject)).toBe(expected);
});

test.each([
  ['Percentage: 33.5%', 'partnerShares', { percent: '33.50' }],
  ['Expenses counted: Fuel and Tolls', 'partnerShares', { categories: ['fuel', 'tolls'] }],
  ['Month: December 2026', 'partnerStatements', { month: '2026-12' }],
  ['Amount borrowed: $18,000.00', 'loans', { principal: '18000' }],
  ['Interest rate: 6.9%', 'loans', { rate: '6.9' }],
  ['VIN: 1HGCM82633A004352', 'vehicles', { vin: '1HGCM82633A004352' }],
  ['Mileage: 45,100 mi', 'vehicles', { mileage: 45_100 }],
  ['Year: 2021', 'vehicles', { year: 2021 }],
  ['Reason: In the shop', 'blocks', { reason: 'shop' }],
  ['Repeat: Every month', 'recurringExpenses', { every: 'month', fromOccurrence: 3 }],
  ['Car: Fleet-wide', 'expenses', { vehicleId: null }],
  ['Distance unit: Kilometres', 'accounts', { distanceUnit: 'km' }],
  ['Note: wipers', 'maintenance', { note: 'wipers', replacesImported: true }],
])('an edit has the single detail “%s”', (expected, kind, fields) => {
  expect(getDetails({ action: 'update', kind, fields })).toEqual([expected]);
});
