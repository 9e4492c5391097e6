import { type Stops, tab, tap, tapFirst, type } from '../tour';

const toCalendar = [tab('Trips'), tab('Calendar')];
const toTasks = [tab('More'), tap('Tasks')];
const toGuests = [tab('More'), tap('Guests')];

export const stops: Stops = {
  Calendar: toCalendar,
  'Free cars': [...toCalendar, tap('Free cars')],
  'Block form': [...toCalendar, tap('Block days')],
  'Trips, from the calendar': [...toCalendar, tab('List')],
  'Car picker': [tab('Trips'), tap('Add trip'), tap('Car:')],
  Tasks: toTasks,
  'Task form': [...toTasks, tap('Add task')],
  'Task saved': [...toTasks, tap('Add task'), type('Task', 'Wash the van'), tap('Save')],
  Guests: toGuests,
  Guest: [...toGuests, tapFirst(/^Jonah/)],
  'Guest form': [...toGuests, tap('Add guest')],
};
