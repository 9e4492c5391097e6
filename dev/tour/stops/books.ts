import { type Stops, tab, tap, tapFirst, type } from '../tour';

const toCar = [tab('Fleet'), tapFirst(/Active/)];
const toExpenseForm = [tap(/^Add$/), tap('Expense')];

export const stops: Stops = {
  Dashboard: [tab('More'), tab('Dashboard')],
  'Booked income': [tap('Booked:')],
  Trips: [tab('Trips')],
  Trip: [tab('Trips'), tapFirst(/Turo/)],
  'Earlier trips': [tab('Trips'), tap('Earlier trips')],
  'Trip form': [tab('Trips'), tap('Add trip')],
  'Date picker': [tab('Trips'), tap('Add trip'), tap(/Pickup date/)],
  'Time picker': [tab('Trips'), tap('Add trip'), tap(/Pickup time/)],
  'Turo trip form': [tab('Trips'), tapFirst(/Turo/), tap('Edit')],
  'Adjustment form': [tap(/^Add$/), tap('Adjustment')],
  Fleet: [tab('Fleet')],
  Car: toCar,
  'Car’s trips': [...toCar, tab('Trips')],
  'Car’s expenses': [...toCar, tab('Expenses')],
  'Car form': [...toCar, tap('Edit')],
  Finances: [tab('Finances')],
  'Finances, another month': [tab('Finances'), tap('Previous month')],
  'Records behind a total': [tab('Finances'), tap('Fleet net')],
  'Expense form': toExpenseForm,
  'Expense saved': [...toExpenseForm, type('Amount', '42.50'), tap('Save')],
  More: [tab('More')],
  Import: [tab('More'), tap('Import')],
  Profile: [tab('More'), tap('Profile')],
};
