import { type Stops, tab, tap, tapFirst } from '../tour';

export const stops: Stops = {
  'A car’s figure explained': [tab('Fleet'), tapFirst(/Active/), tap('Paid back:')],
  'Cars over 12 months': [tab('Finances'), tap('One month'), (phone) => phone.tap('12 months', 'radio')],
  'Cars ranked by booked nights': [tab('Finances'), tap('Rank by net'), (phone) => phone.tap('Booked nights', 'radio')],
  'Cars ranked by cost per mile': [tab('Finances'), tap('Booked nights'), (phone) => phone.tap('Cost per', 'radio')],
};
