import { type Stops, tab, tap, type } from '../tour';

const toMessages = [tab('More'), tap('Messages')];

export const stops: Stops = {
  Messages: toMessages,
  'Message sent': [...toMessages, type('Message', 'How much did I make last month?'), tap('Send')],
  'Talking to a person': [...toMessages, tap(/^(Talk to a person|Back to the assistant)$/)],
};
