import type { TripFacts } from '@fleet/core/imports/trip-event';
import type { Letter } from '../letters';
import { tidyLine } from '../plain-text';

/** The details that end each of Turo's trip mails. Times and earnings are still as written. */
export interface TripBlock extends Pick<TripFacts, 'car' | 'guestName' | 'guest'> {
  externalRef: string | undefined;
  start: string;
  end: string;
  earnings: string | undefined;
  /** From the links, such as `us`. */
  country: string | undefined;
}

const BLOCK_START = /^(?:(.+)\n(?:booked|requested) by (.+)\n)?Trip start\b/gim;
const PHONE = /(\+?\(?\d[\d ().-]{6,20}\d)\nReservation ID/i;
const PROFILE_LINK = /turo\.com\/(?:([a-z]{2})\/[a-z]{2}\/)?drivers\/(\d{1,20})/;
const PHOTO_LINK = /href="https:\/\/(?:www\.)?turo\.com\/([^"]{1,500})"[^<>]{0,500}>\s{0,200}<img/g;

/** A guest's own words come earlier in the mail and may imitate a block, so only the last one counts. */
export function findTripBlock({ text, html }: Letter): TripBlock | undefined {
  // Mail programs add link addresses and stars for bold when they turn HTML into text.
  const bare = text.replace(/ ?<[a-z]+:[^<>\s]*>|\*/g, '').replace(/\s*\n\s*/g, '\n');
  const opening = [...bare.matchAll(BLOCK_START)].at(-1);
  if (!opening) return undefined;

  const block = bare.slice(opening.index);
  const details = block.slice(opening[0].length - 'Trip start'.length);
  const after = (label: string): string | undefined => new RegExp(`^${label}\\b:?\\s?(.+)`, 'im').exec(details)?.[1];
  const timeAfter = (label: string): string =>
    new RegExp(`^${label}:?\\s?(.+(?:\\n\\d\\d?:\\d\\d.*)?)`, 'im').exec(details)?.[1] ?? '';
  const [name, guestName] = opening.slice(1).map((line) => line && tidyLine(line));
  const platformId = listingIdIn(html);
  const [, country, platformRef] = PROFILE_LINK.exec(text.slice(text.toLowerCase().lastIndexOf('trip start'))) ?? [];
  const phone = PHONE.exec(details)?.[1];
  return {
    externalRef: /^Reservation ID:?\s?#? ?(\d{1,20})\b/im.exec(details)?.[1],
    start: timeAfter('Trip start'),
    end: timeAfter('Trip end'),
    earnings: after('You earn'),
    country,
    car: name || platformId ? { name, platformId } : undefined,
    guestName,
    guest: guestName && (platformRef || phone) ? { name: guestName, platformRef, phone } : undefined,
  };
}

/** The car's photo links to its listing. A link that a guest typed has no photo in it. */
function listingIdIn(html: string): string | undefined {
  const ids = [...html.matchAll(PHOTO_LINK)].map(([, path = '']) => /-rental\/.*\/(\d{1,20})(?:\?|$)/.exec(path)?.[1]);
  return ids.findLast(Boolean);
}
