import { isSame } from '@fleet/core/collections';
import { isPossibleTrip } from '@fleet/core/imports/standing';
import type { DateOrder } from '@fleet/core/imports/upload';
import type { LocalTime } from '@fleet/core/time/zones';
import { quoted } from '../../uploads/cells';
import { readWrittenTime } from '../../uploads/written-time';
import type { TripBlock } from './trip-block';

interface Times {
  pickupLocal: LocalTime;
  returnLocal: LocalTime;
}

const DAY_IN_WORDS =
  /(?:booked\sfrom|starting\son|New trip (?:start|end) on)\s[a-z]+,?\s([a-z]+\s\d\d?|\d\d?\s[a-z]+)/i;

/**
 * `2/3/27` could be either way round. What decides is, in turn: only one order gives a possible trip;
 * Turo's `ownWords` spell one of the days out; the mail is American, where the month comes first.
 */
export function readTripTimes(
  block: TripBlock,
  ownWords: string,
  currency: string,
): Partial<Times> & { doubt?: string } {
  const monthFirst = timesIn(block, 'month-first');
  const dayFirst = timesIn(block, 'day-first');
  if (!monthFirst || !dayFirst || isSame(monthFirst, dayFirst))
    return (
      monthFirst ?? dayFirst ?? { doubt: `${quoted(block.start)} to ${quoted(block.end)} is not the time of a trip.` }
    );

  const spelledOut = DAY_IN_WORDS.exec(ownWords)?.[1];
  const isSpelledOut = (local: LocalTime): boolean =>
    readWrittenTime(`${spelledOut} ${local.slice(0, 4)}`, 'day-first')?.slice(0, 10) === local.slice(0, 10);
  const [fitting, other] = [monthFirst, dayFirst].filter((times) => Object.values(times).some(isSpelledOut));
  if (fitting && !other) return fitting;

  const isAmerican = currency === 'USD' && (block.country ?? 'us') === 'us' && /^\d+\/.*m\.?$/is.test(block.start);
  return isAmerican ? monthFirst : { doubt: `${quoted(block.start)} could have the day or the month first.` };
}

function timesIn({ start, end }: TripBlock, order: DateOrder): Times | undefined {
  const [pickupLocal, returnLocal] = [start, end].map((text) => text.includes(':') && readWrittenTime(text, order));
  return pickupLocal && returnLocal && isPossibleTrip(pickupLocal, returnLocal)
    ? { pickupLocal, returnLocal }
    : undefined;
}
