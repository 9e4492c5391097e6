import { type TripEvent, TURO } from '@fleet/core/imports/trip-event';
import type { Letter } from '../letters';
import { textOfHtml, tidyText } from '../plain-text';
import type { Reader, Reading } from '../reader';
import { readEarnings } from './earnings';
import { findTripBlock } from './trip-block';
import { readTripTimes } from './trip-times';

/** The first that fits decides. A co-host's subjects start with the owner's name. */
const subjects: [RegExp, TripEvent['kind'] | 'harmless'][] = [
  [/ has sent you a message about your /, 'guest_message'],
  [/ has requested a change to their trip /, 'harmless'],
  [/ just rated their trip| has returned your /, 'harmless'],
  [/ has cancell?ed .*trip with your /, 'booking_cancelled'],
  [/ has changed their trip with your |You['’]ve confirmed .* change request with your /, 'booking_changed'],
  [/ has an upcoming trip with your /, 'reminder'],
  [/ trip with your .* is booked/, 'booking_new'],
  [/Your earnings are on the way/, 'payout'],
];

const HARMLESS: Reading = { is: 'harmless' };
const UNKNOWN_KIND = 'This kind of mail from Turo is not one that the app knows.';

export const turoReader: Reader = {
  sender: /@(\w+\.)?turo\.com$/,
  read(letter, { currency }) {
    const kind = subjects.find(([pattern]) => pattern.test(letter.subject))?.[1];
    if (kind === 'harmless' || (!kind && isMarketing(letter))) return HARMLESS;
    return kind === 'payout' ? readPayout(letter, currency) : readTrip(letter, kind, currency);
  },
};

function isMarketing({ text }: Letter): boolean {
  return /unsubscribe/i.test(text) && !/Reservation ID|\/reservation\/\d|earnings payment/i.test(text);
}

function readPayout({ text }: Letter, currency: string): Reading {
  const written = /earnings\spayment\sof\s(.{1,40}?)\.?(?:\s(?!\d|[$€£]|[A-Z]{3}\b)|$)/.exec(
    text.replaceAll('*', ''),
  )?.[1];
  const { earnings, doubt } = readEarnings(written, currency);
  if (doubt) return { is: 'unreadable', reason: doubt };
  return { is: 'report', report: { platformName: TURO, kind: 'payout', facts: {}, amount: earnings } };
}

function readTrip(letter: Letter, kind: TripEvent['kind'] | undefined, currency: string): Reading {
  // Some mail programs leave only a stub in the text part.
  const block = findTripBlock(letter) ?? findTripBlock({ ...letter, text: tidyText(textOfHtml(letter.html)) });
  // A guest can write before booking anything.
  if (kind === 'guest_message' && !block?.externalRef) return HARMLESS;
  if (!block) return { is: 'unreadable', reason: kind ? 'The trip’s details are missing from it.' : UNKNOWN_KIND };

  const { externalRef, car, guestName, guest } = block;
  const ownWords = kind === 'guest_message' || kind === 'booking_cancelled' ? '' : letter.text;
  const { doubt: timesDoubt, ...times } = readTripTimes(block, ownWords, currency);
  const { doubt: earningsDoubt, earnings } = readEarnings(block.earnings, currency);
  const facts = { car, guestName, ...times, earnings };
  // A cancellation needs only its reservation, and usually states no earnings.
  const doubt = kind === 'booking_cancelled' ? block.earnings && earningsDoubt : (timesDoubt ?? earningsDoubt);
  if (kind && externalRef && !doubt)
    return { is: 'report', report: { platformName: TURO, kind, externalRef, facts: { ...facts, guest } } };

  const reason = kind ? doubt || 'It names no reservation.' : UNKNOWN_KIND;
  return { is: 'unreadable', reason, read: { platformName: TURO, externalRef, ...facts } };
}
