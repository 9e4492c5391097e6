import { randomUUID } from 'node:crypto';
import { isSame } from '@fleet/core/collections';
import { type Guest, guests } from '@fleet/core/guests/guest';
import type { GuestContact } from '@fleet/core/imports/trip-event';
import { put } from '@fleet/core/records/books';
import type { Trip } from '@fleet/core/trips/trip';
import { sql } from 'kysely';
import { findEncoded, findRecords, saveChanges } from '../records/store';
import type { Write } from '../records/write';

/** Links a trip to the guest with this platform id or phone number, making one if need be. A name is never enough. */
export async function withGuest(write: Write, trip: Trip, contact: GuestContact): Promise<Trip> {
  if (trip.hostChoseGuest) return trip;
  const known = await findGuest(write, contact);
  if (trip.guestId && trip.guestId !== known?.id) return trip;

  const guest = known
    ? {
        ...known,
        name: contact.name.startsWith(`${known.name} `) ? contact.name : known.name,
        phone: known.phone ?? contact.phone ?? null,
        platformRef: known.platformRef ?? contact.platformRef ?? null,
      }
    : guests.record.parse({ id: randomUUID(), ...contact });
  if (!isSame(guest, known)) await saveChanges(write, [put('guests', guest)]);
  return { ...trip, guestId: guest.id };
}

async function findGuest(write: Write, { platformRef, phone }: GuestContact): Promise<Guest | undefined> {
  const [byId] = platformRef ? await findRecords(write, 'guests', { platformRef }) : [];
  if (byId || !phone) return byId;
  const lastDigits = phone.replace(/\D/g, '').slice(-10);
  const [byPhone] = await findEncoded(write, 'guests', {}, sql`and phone_key = ${lastDigits} order by id`);
  return byPhone && guests.record.parse(byPhone);
}
