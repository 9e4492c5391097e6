import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { DAY_MS, type Day, dayFromNumber } from './days';

/** A moment, always written as `toISOString` does, so instants compare as text. */
export type Instant = string;
/** What a clock in the account's zone shows: `2027-01-30T10:00`. */
export type LocalTime = string;

const MINUTE_MS = 60_000;
const MINUTES_PER_DAY = 24 * 60;

export const instantOf = (milliseconds: number): Instant => new Date(milliseconds).toISOString();
export const dayOf = (local: LocalTime): Day => local.slice(0, 10);
export const dayIn = (instant: Instant, zone: string): Day => dayOf(toLocal(instant, zone));

export function toLocal(instant: Instant, zone: string): LocalTime {
  const time = Date.parse(instant);
  return formatToMinute(time + getOffset(time, zone));
}

/** A time that the clocks show twice is the first; one that they skip moves forward. */
export function toInstant(local: LocalTime, zone: string): Instant {
  const clock = Date.parse(`${local}:00Z`);
  const offsetBefore = getOffset(clock - DAY_MS, zone);
  const offsetAfter = getOffset(clock + DAY_MS, zone);
  const isValidOffset = (offset: number): boolean => getOffset(clock - offset, zone) === offset;
  const isAfterTransition = offsetBefore !== offsetAfter && !isValidOffset(offsetBefore) && isValidOffset(offsetAfter);
  const offset = isAfterTransition ? offsetAfter : offsetBefore;
  return `${formatToMinute(clock - offset)}:00.000Z`;
}

const padTwoDigits = (value: number): string => String(value).padStart(2, '0');
const timeSuffixes = Array.from(
  { length: MINUTES_PER_DAY },
  (_, minute) => `T${padTwoDigits(Math.floor(minute / 60))}:${padTwoDigits(minute % 60)}`,
);

/** Formats `timestamp` as `YYYY-MM-DDTHH:mm` in UTC, several times as fast as `toISOString`. */
function formatToMinute(timestamp: number): string {
  const epochDay = Math.floor(timestamp / DAY_MS);
  return dayFromNumber(epochDay) + timeSuffixes[Math.floor((timestamp - epochDay * DAY_MS) / MINUTE_MS)];
}

// Every read of an account validates its zone, and constructing a DateTimeFormat is slow.
// Zone names are case-insensitive, so lower-case keys keep the set bounded.
const validZoneNames = new Set<string>();

export function isTimeZone(name: string): boolean {
  if (!/^[A-Za-z][\w/+-]*$/.test(name)) return false;
  if (validZoneNames.has(name.toLowerCase())) return true;
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
  } catch {
    return false;
  }
  validZoneNames.add(name.toLowerCase());
  return true;
}

/** The UTC offset of `zone` at `timestamp`. Only a day with a clock change needs a lookup for the exact minute. */
function getOffset(timestamp: number, zone: string): number {
  const midnightEpochMinute = Math.floor(timestamp / DAY_MS) * MINUTES_PER_DAY;
  const offset = getCachedOffset(midnightEpochMinute, zone);
  const isConstantAllDay = offset === getCachedOffset(midnightEpochMinute + MINUTES_PER_DAY, zone);
  return isConstantAllDay ? offset : getCachedOffset(Math.floor(timestamp / MINUTE_MS), zone);
}

const OFFSET_CACHE_LIMIT = 100_000;
const offsetsByZone = new Map<string, Map<number, number>>();
let lookupCount = 0;

function getCachedOffset(epochMinute: number, zone: string): number {
  let offset = offsetsByZone.get(zone)?.get(epochMinute);
  if (offset === undefined) {
    if (++lookupCount % OFFSET_CACHE_LIMIT === 0) offsetsByZone.clear();
    offset = lookUpOffset(epochMinute * MINUTE_MS, zone);
    offsetsByZone.set(zone, (offsetsByZone.get(zone) ?? new Map()).set(epochMinute, offset));
  }
  return offset;
}

function lookUpOffset(time: number, zone: string): number {
  return -Date.parse(`1970-01-01T00:00:00${formatInTimeZone(time, zone, 'xxx')}`);
}
