import { type Stops, tab, tap, tapFirst } from '../tour';

const toPayouts = [tab('More'), tap('Payouts')];
const toMail = [tab('More'), tap('Needs review'), tap('The van for our reunion')];

export const stops: Stops = {
  'Connect your bookings': [tab('More'), tap('Connect your bookings')],
  Payouts: toPayouts,
  Payout: [...toPayouts, tapFirst(/unexplained|Adds up/)],
  'Needs review': [tab('More'), tap('Needs review')],
  'Unreadable mail': toMail,
  'Trip from a mail': [...toMail, tap('Make a trip')],
};
