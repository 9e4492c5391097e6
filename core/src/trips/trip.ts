import { z } from 'zod';
import { carReference } from '../imports/car-reference';
import { defineKind } from '../records/define-kind';
import * as field from '../records/fields';
import type { Instant } from '../time/zones';

export const breakdown = z.array(z.object({ label: field.name, amount: field.signedAmount }));
export type Breakdown = z.output<typeof breakdown>;

export const trips = defineKind({
  noun: 'trip',
  path: '/trips',
  fields: {
    /** Null while an imported trip is Unassigned. */
    vehicleId: field.optionalId,
    guestId: field.optionalId,
    pickupAt: field.instant,
    returnAt: field.instant,
    grossAmount: field.amount,
    platformFee: field.amount.default(0),
    cancelledAt: field.optionalInstant,
    payoutState: z.enum(['pending', 'paid']).default('pending'),
    /** Null on a paid trip when nobody knows the date. */
    paidAt: field.optionalInstant,
    notes: field.note,
  },
  managed: {
    source: z.enum(['platform', 'private']).default('private'),
    platformName: field.optionalText,
    externalRef: field.optionalText,
    /** The name that the platform gave, which makes no guest record. */
    guestName: field.optionalText,
    breakdown: breakdown.default([]),
    /** Cash that a platform's ledger shows for the trip, up to its earnings. */
    payments: z.array(z.object({ date: field.day, amount: field.signedAmount })).default([]),
    /** Comes back if the trip is restored. */
    feeBeforeCancelling: field.amount.default(0),
    startOdometer: field.optionalDistance,
    endOdometer: field.optionalDistance,
    /** How the platform named the car, kept while the trip is Unassigned. */
    unmatchedCar: carReference.nullable().default(null),
    /** The platform named no zone, so the local times stay as written if the account's zone changes. */
    zoneless: z.boolean().default(false),
    hostChoseCar: z.boolean().default(false),
    hostChoseGuest: z.boolean().default(false),
    hostMarkedPayout: z.boolean().default(false),
  },
  derived: {
    pickupLocal: field.localTime,
    returnLocal: field.localTime,
    cancelledOn: z.iso.date().nullable(),
    paidOn: z.iso.date().nullable(),
    updatedAt: field.instant,
  },
});

export type Trip = z.output<typeof trips.record>;

export const tripStates = ['booked', 'in_progress', 'completed', 'cancelled'] as const;
export type TripState = (typeof tripStates)[number];

export function tripState(trip: Pick<Trip, 'pickupAt' | 'returnAt' | 'cancelledAt'>, now: Instant): TripState {
  if (trip.cancelledAt) return 'cancelled';
  if (now >= trip.returnAt) return 'completed';
  return now < trip.pickupAt ? 'booked' : 'in_progress';
}
