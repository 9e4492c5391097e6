import { type Stops, tab, tap } from '../tour';

const toCalendar = [tab('Trips'), tab('Calendar')];

export const stops: Stops = {
  Calendar: toCalendar,
  'Free cars': [...toCalendar, tap('Free cars')],
  'Block form': [...toCalendar, tap('Block days')],
  'Trips, from the calendar': [...toCalendar, tab('List')],
  'Car picker': [tab('Trips'), tap('Add trip'), tap('Car:')],
};
