import { isPossibleTrip } from '@fleet/core/imports/standing';
import { TURO } from '@fleet/core/imports/trip-event';
import * as field from '@fleet/core/records/fields';
import { z } from 'zod';
import type { Report } from './receive';

// A JSON number prints back as it was written, so no sum is ever worked out with a fraction.
const amount = z.union([z.string(), z.number().transform(String)]).pipe(field.amount);

const payload = z
  .object({
    vehicleRef: field.shortText.describe('The car’s platform id, VIN, plate or name.'),
    guestName: field.shortText,
    pickupAt: field.instant,
    returnAt: field.instant,
    gross: amount,
    fee: amount,
    amount: amount.describe('A payout’s sum.'),
    currency: field.name.describe('Refused unless it is the account’s.'),
  })
  .partial();

/** The body of `POST /imports`. */
export const eventBody = z
  .object({
    accountId: field.id,
    kind: z.enum(['booking_new', 'booking_changed', 'booking_cancelled', 'payout']),
    externalRef: field.name.nullish().describe('Only a payout of the whole balance may leave it out.'),
    platformName: field.name.default(TURO),
    occurredAt: field.instant.optional().describe('When the platform wrote the event.'),
    payload: payload.default({}),
  })
  .superRefine(({ kind, externalRef, payload: given }, context) => {
    const refuse = (message: string, ...path: string[]): void => context.addIssue({ code: 'custom', message, path });
    if (!externalRef && (kind !== 'payout' || given.amount === undefined))
      refuse('Name the reservation, or give a payout’s amount', 'externalRef');
    for (const name of kind === 'booking_new' ? (['pickupAt', 'returnAt', 'gross'] as const) : [])
      if (given[name] === undefined) refuse('A new booking needs this', 'payload', name);
    if (given.pickupAt && given.returnAt && !isPossibleTrip(given.pickupAt, given.returnAt))
      refuse('The return must be after the pickup, by 10 years at most', 'payload', 'returnAt');
  });

export function reportOf({ kind, externalRef, platformName, occurredAt, payload }: z.output<typeof eventBody>): Report {
  const { vehicleRef, guestName, pickupAt, returnAt, gross, fee, amount } = payload;
  const report: Report = {
    via: 'api',
    kind,
    occurredAt,
    externalRef: externalRef ?? undefined,
    platformName: platformName.toLowerCase() === TURO.toLowerCase() ? TURO : platformName,
    facts: {},
  };
  if (kind === 'payout') return { ...report, amount };
  const car = vehicleRef ? { anyOf: vehicleRef } : undefined;
  return { ...report, facts: { car, guestName: guestName || undefined, pickupAt, returnAt, gross, fee } };
}
