import { expect, test } from 'vitest';
import { someBooks } from '../../../test/books';
import { remindersOf } from '../reminders/reminders';
import { agendaGroups, agendaOf } from './agenda';

test('a registration due later this month is due soon, not today', () => {
  const host = someBooks();
  const today = '2027-01-07';
  host.update('vehicles', host.car, { mileage: 44_700, lastOilChangeMileage: 40_000, registrationDue: '2027-01-27' });
  host.create('ownReminders', { vehicleId: host.car.id, title: 'Inspection', dueDate: today });
  host.create('tasks', { title: 'Mats', dueDate: '2027-01-08' });

  const agenda = agendaOf(host.books, remindersOf(host.books, host.account, today), host.now, today);
  const titleOf = ({ task, reminder }) => (task ?? reminder.routine).title;
  expect(agendaGroups(agenda, today).map(([group, items]) => [group, ...items.map(titleOf)])).toEqual([
    [today, 'Inspection'],
    ['soon', 'Oil change', 'Registration'],
    ['2027-01-08', 'Mats'],
  ]);
});

test('the overdue come first, then the rest by time, without what is done or not yet due', () => {
  const host = someBooks();
  const today = '2027-01-07';
  host.update('vehicles', host.car, { mileage: 44_700, lastOilChangeMileage: 40_000, registrationDue: '2027-01-02' });
  host.create('ownReminders', { vehicleId: host.car.id, title: 'Inspection', dueDate: '2027-09-01' });
  host.addTrip('2027-01-05 10:00', '2027-01-07 17:00');
  host.addTrip('2027-01-08 09:30', '2027-01-12 09:30');
  for (const [title, dueDate, done] of [
    ['Someday'],
    ['Mats', '2027-01-09'],
    ['Late', '2027-01-06'],
    ['Done', today, true],
  ])
    host.create('tasks', { title, dueDate, done });

  const agenda = agendaOf(host.books, remindersOf(host.books, host.account, today), host.now, today);
  expect(agenda.map(({ handover, task, reminder }) => handover?.kind ?? task?.title ?? reminder.routine.title)).toEqual(
    ['Registration', 'Late', 'Oil change', 'return', 'pickup', 'Mats', 'return', 'Someday'],
  );
});
