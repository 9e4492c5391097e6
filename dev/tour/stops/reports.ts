import { type Step, type Stops, tab, tap } from '../tour';

const pick =
  (name: string): Step =>
  (phone) =>
    phone.tap(name, 'radio');

const toCalendar = [tab('Finances'), tab('Cash calendar')];
const toReport = [tab('Finances'), tab('Reports')];
const toPeriods = [...toReport, tap(/^(\w+ )?\d{4}$/)];

export const stops: Stops = {
  'Report, this month': toReport,
  'Report periods': toPeriods,
  'Report, last year': [...toPeriods, pick('Last year')],
  'Report cars': [...toReport, tap('All cars')],
  'Records behind a year’s rent': [...toReport, tap('Rent')],
  'Tax summary': [...toReport, tap('Tax summary')],
  'Report, by day paid': [...toReport, tap('By day'), pick('By day paid')],
  'Report export': [...toReport, tap('Export')],
  'Cash calendar': toCalendar,
  'Cash calendar, another year': [...toCalendar, tap('Previous year')],
  // Last, since it leaves Finances on the view and month that other stops expect.
  'A month’s cars': [...toCalendar, tap('Next year'), tap(/· now/)],
};
