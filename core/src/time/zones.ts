import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { DAY_MS, type Day } from './days';

/** A moment, always written as `toISOString` does, so instants compare as text. */
export type Instant = string;
/** What a clock in the account's zone shows: `2027-01-30T10:00`. */
export type LocalTime = string;

export const instantOf = (milliseconds: number): Instant => new Date(milliseconds).toISOString();
export const dayOf = (local: LocalTime): Day => local.slice(0, 10);
export const dayIn = (instant: Instant, zone: string): Day => dayOf(toLocal(instant, zone));

export function toLocal(instant: Instant, zone: string): LocalTime {
  const time = Date.parse(instant);
  return instantOf(time + offsetAt(time, zone)).slice(0, 16);
}

/** A time that the clocks show twice is the first; one that they skip moves forward. */
export function toInstant(local: LocalTime, zone: string): Instant {
  const clock = Date.parse(`${local}:00Z`);
  const before = offsetAt(clock - DAY_MS, zone);
  const after = offsetAt(clock + DAY_MS, zone);
  const fits = (offset: number): boolean => offsetAt(clock - offset, zone) === offset;
  return instantOf(clock - (before === after || fits(before) || !fits(after) ? before : after));
}

export function isTimeZone(name: string): boolean {
  try {
    return /^[A-Za-z]/.test(name) && Boolean(new Intl.DateTimeFormat('en', { timeZone: name }));
  } catch {
    return false;
  }
}

// A zone lookup is slow, so an exact one is made only on the days when the clocks change.
const midnightOffsets = new Map<string, Map<number, number>>();
let offsetsKept = 0;

function offsetAt(time: number, zone: string): number {
  const day = Math.floor(time / DAY_MS);
  const offset = offsetAtMidnight(day, zone);
  return offset === offsetAtMidnight(day + 1, zone) ? offset : lookUpOffset(time, zone);
}

function offsetAtMidnight(day: number, zone: string): number {
  let offset = midnightOffsets.get(zone)?.get(day);
  if (offset === undefined) {
    if (++offsetsKept % 100_000 === 0) midnightOffsets.clear();
    offset = lookUpOffset(day * DAY_MS, zone);
    midnightOffsets.set(zone, (midnightOffsets.get(zone) ?? new Map()).set(day, offset));
  }
  return offset;
}

function lookUpOffset(time: number, zone: string): number {
  return -Date.parse(`1970-01-01T00:00:00${formatInTimeZone(time, zone, 'xxx')}`);
}
