import { type Stops, tab, tap, tapFirst } from '../tour';

const toPartners = [tab('More'), tap('Partners')];
const toInvestor = [...toPartners, tapFirst(/Investor/)];

export const stops: Stops = {
  Partners: toPartners,
  'Partner form': [...toPartners, tap('Add partner')],
  Partner: toInvestor,
  'Share form': [...toInvestor, tap('Add a share')],
  'Payment form': [...toInvestor, tap('Record a payment')],
  'Next statement': [...toInvestor, tapFirst(/Ready to issue/)],
  'Issued statement': [...toInvestor, tapFirst(/Issued/)],
};
