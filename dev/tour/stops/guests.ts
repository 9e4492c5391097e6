import { type Stops, tab, tap, tapFirst } from '../tour';

const toGuests = [tab('More'), tap('Guests')];

export const stops: Stops = {
  Guests: toGuests,
  Guest: [...toGuests, tapFirst(/^Jonah/)],
  'Guest form': [...toGuests, tap('Add guest')],
  'Guest picker': [tab('Trips'), tap('Add trip'), tap('Guest:')],
};
