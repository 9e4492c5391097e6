import { type Step, type Stops, tab, tap, tapFirst, type } from '../tour';

const toCosts = [tab('More'), tap('Recurring costs')];
const toLoan = [...toCosts, tapFirst(/^Loan/)];
const toExpenseForm = [tap(/^Add$/), tap('Expense'), type('Amount', '310')];
const repeatMonthly: Step = (phone) => phone.choose('Repeat', 'Every month');
const spread: Step = (phone) => phone.tap('Spread', 'switch');

export const stops: Stops = {
  'Recurring costs': toCosts,
  'Recurring expense form': [...toCosts, tap('Add expense')],
  'Expense that repeats': [...toExpenseForm, repeatMonthly, spread],
  'Recurring expense saved': [...toExpenseForm, repeatMonthly, tap('Save')],
  Loan: toLoan,
  'Loan form': [...toLoan, tap('Edit')],
  'Add a receipt': [...toExpenseForm, tap('Add a receipt')],
};
