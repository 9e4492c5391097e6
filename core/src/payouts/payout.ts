import { z } from 'zod';
import { sortBy } from '../collections';
import { type Channel, TURO } from '../imports/trip-event';
import { defineKind } from '../records/define-kind';
import { derivedId } from '../records/derived-id';
import * as field from '../records/fields';
import { daysBetween } from '../time/days';

/** Money that a platform sent to the host's bank. It is never income: the trips that it pays for are. */
export const payouts = defineKind({
  noun: 'payout',
  path: '/payouts',
  fields: {},
  managed: {},
  derived: {
    platformName: field.name,
    date: field.day,
    amount: field.signedAmount,
    /** The one reservation that it pays for. Without one, it pays out the whole balance. */
    externalRef: field.optionalText,
    inLedger: z.boolean(),
  },
});

export type Payout = z.output<typeof payouts.record>;

/** Whether it takes the whole balance of a ledger, which only Turo has. */
export const paysOutLedger = ({ platformName, externalRef }: Payout): boolean => platformName === TURO && !externalRef;

/** One source's word that a payout was made. */
export interface Sighting extends Pick<Payout, 'date' | 'amount' | 'externalRef'> {
  via: Channel;
  /** The same for every repeat of that word. */
  origin: string;
}

/** How far a mail's day can lie from the ledger's, across time zones and weekends. */
const SLACK_DAYS = 3;

/** The payouts behind a platform's sightings. One that the ledger also shows counts once, on the ledger's day. */
export function payoutsSeen(platformName: string, sightings: Sighting[]): Payout[] {
  const inOrder = sortBy(sightings, ({ date, origin }) => date + origin);
  const inLedger = inOrder.filter(({ via }) => via === 'ledger');
  const unpaired = new Set(inLedger);
  const elsewhereOnly = inOrder.filter(({ via, date, amount }) => {
    if (via === 'ledger') return false;
    const twin = inLedger.find(
      (row) => row.amount === amount && Math.abs(daysBetween(row.date, date)) <= SLACK_DAYS && unpaired.has(row),
    );
    if (twin) unpaired.delete(twin);
    return !twin;
  });
  return [...inLedger, ...elsewhereOnly].map(({ via, origin, date, amount, externalRef }) => ({
    id: derivedId(platformName, `payout ${origin}`),
    platformName,
    date,
    amount,
    externalRef,
    inLedger: via === 'ledger',
  }));
}
