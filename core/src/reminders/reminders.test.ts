import fc from 'fast-check';
import { expect, test } from 'vitest';
import { someBooks } from '../../../test/books';
import { turnsAhead } from './reminder-news';
import { remindersOf } from './reminders';

function withCar(fields) {
  const host = someBooks();
  const vehicleId = host.car.id;
  const reminders = (today = '2027-01-07') => remindersOf(host.books, host.account, today);
  host.update('vehicles', host.car, fields);
  return Object.assign(host, {
    reminders,
    states: (today) => reminders(today).map((each) => `${each.state} ${each.dueMileage ?? each.dueDate}`),
    setCar: (changes) => host.update('vehicles', host.car, changes),
    remind: (own) => host.create('ownReminders', { vehicleId, title: 'Tyres', ...own }),
    log: (date, mileage, more) => host.create('maintenance', { vehicleId, type: 'oil_change', date, mileage, ...more }),
  });
}
const oil = { lastOilChangeMileage: 40_000, oilInterval: 8000 };

test.each([
  [47_199, 'upcoming'],
  [47_200, 'due'],
  [48_000, 'due'],
  [48_001, 'overdue'],
])('oil changed at 40,000 is, at %i, %s', (mileage, state) => {
  expect(withCar({ ...oil, mileage }).states()).toEqual([`${state} 48000`]);
});

test.each([
  ['2027-05-30', 'upcoming'],
  ['2027-05-31', 'due'],
  ['2027-06-30', 'due'],
  ['2027-07-01', 'overdue'],
])('a registration for 30 June is, on %s, %s', (today, state) => {
  expect(withCar({ registrationDue: '2027-06-30' }).states(today)).toEqual([`${state} 2027-06-30`]);
});

test('oil defaults to every 8,000 km or 5,000 miles, and a change of unit converts nothing', () => {
  expect(someBooks({ distanceUnit: 'km' }).car.oilInterval).toBe(8000);
  const host = withCar({ lastOilChangeMileage: 0, mileage: 4200 });
  host.update('accounts', host.account, { distanceUnit: 'km' });
  expect(host.states()).toEqual(['due 5000']);
});

test('a car with no figures to go by, an archived one and a sold one have no reminders', () => {
  for (const fields of [{ mileage: 90_000 }, { ...oil, status: 'inactive' }, { ...oil, saleDate: '2027-01-07' }])
    expect(withCar(fields).states()).toEqual([]);
});

test('the lead times follow the settings, from 7 to 90 days', () => {
  const host = withCar({ ...oil, mileage: 47_000, registrationDue: '2027-04-07' });
  host.update('accounts', host.account, { registrationLeadDays: 90, leadDistance: 1000 });
  expect(host.states()).toEqual(['due 48000', 'due 2027-04-07']);
  for (const registrationLeadDays of [6, 91])
    expect(() => host.update('accounts', host.account, { registrationLeadDays })).toThrow('7 to 90');
});

test('the oil baseline is the latest change by date, through back-dating, editing and deleting', () => {
  const host = withCar({ ...oil, mileage: 47_300 });
  const latest = host.log('2027-01-07', 47_300);
  expect(host.states()).toEqual(['upcoming 55300', 'done 48000']);
  const backDated = host.log('2026-10-01', 44_000);
  expect(host.states()).toEqual(['upcoming 55300', 'done 52000']);
  host.update('maintenance', latest, { type: 'brakes' });
  expect(host.states()).toEqual(['upcoming 52000', 'done 48000']);
  host.delete('maintenance', backDated);
  expect(host.states()).toEqual(['due 48000']);
});

test('a limit that back-dated work replaces is not shown as done', () => {
  const host = withCar({ ...oil, mileage: 41_000 });
  host.log('2026-10-01', 39_000);
  expect(host.states()).toEqual(['upcoming 47000']);
});

test('the order in which oil changes are entered does not matter', () => {
  const change = fc.tuple(fc.constantFrom('2026-03-01', '2026-08-01', '2027-01-02'), fc.nat(90_000));
  function statesAfter(changes) {
    const host = withCar(oil);
    for (const each of changes) host.log(...each);
    return host.states();
  }
  fc.assert(
    fc.property(fc.array(change), (changes) => {
      expect(statesAfter(changes.toReversed())).toEqual(statesAfter(changes));
    }),
  );
});

test('moving the registration on finishes its reminder, and moving it back undoes that', () => {
  const host = withCar({ registrationDue: '2027-01-20' });
  host.setCar({ registrationDue: '2028-01-20' });
  host.setCar({ name: 'Renamed' });
  expect(host.states()).toEqual(['upcoming 2028-01-20', 'done 2027-01-20']);
  host.setCar({ registrationDue: '2027-01-20' });
  expect(host.states()).toEqual(['due 2027-01-20']);
});

test('a host’s own reminder goes by distance or time, whichever comes first, from when it was last logged', () => {
  const host = withCar({ mileage: 10_000 });
  const tyres = host.remind({ everyDistance: 6000, everyMonths: 6 });
  expect(['2027-06-06', '2027-06-07', '2027-07-08'].flatMap(host.states)).toEqual([
    'upcoming 16000',
    'due 16000',
    'overdue 16000',
  ]);
  host.setCar({ mileage: 15_200 });
  expect(host.states()).toEqual(['due 16000']);
  host.log('2027-03-31', 15_500, { type: 'tyres', ownReminderId: tyres.id });
  expect(host.reminders()).toMatchObject([{ dueMileage: 21_500, dueDate: '2027-09-30' }, { state: 'done' }]);

  host.delete('ownReminders', tyres);
  expect(host.all('maintenance')).toMatchObject([{ ownReminderId: null }]);
});

test('a reminder that does not repeat ends as done, and one with no limit is refused', () => {
  const host = withCar({});
  host.log('2027-01-07', 0, { type: 'other', ownReminderId: host.remind({ dueDate: '2027-01-10' }).id });
  expect(host.states()).toEqual(['done 2027-01-10']);
  expect(() => host.remind({})).toThrow('Give a distance, a time, or both');
});

test('the turns ahead leave out what the odometer has already brought about', () => {
  const host = withCar({ mileage: 15_900, registrationDue: '2027-06-30' });
  host.remind({ dueMileage: 16_000, dueDate: '2027-06-10' });
  const turns = turnsAhead(host.reminders(), '2027-01-07T12:00');
  expect(turns.map(({ reminder, state, at }) => `${at} ${reminder.routine.title} ${state}`)).toEqual([
    '2027-05-31T09:00 Registration due',
    '2027-06-11T09:00 Tyres overdue',
    '2027-07-01T09:00 Registration overdue',
  ]);
});
