import { TURO } from '../imports/trip-event';
import type { Cents } from '../money/cents';
import { dayNumber } from '../time/days';
import type { Report } from './report';

export const counted = (count: number, noun: string): string => `${count} ${noun}${count === 1 ? '' : 's'}`;

export const TURO_GROSS =
  'Turo reports earnings after its own fee. That fee is in neither income nor expenses, so a tax form from Turo may show a higher gross.';

export const hasTuroTrips = ({ entries }: Report): boolean =>
  entries.some(({ kind, record }) => kind === 'trips' && record.platformName === TURO);

function hasFutureAmounts({ period, preparedOn, entries }: Report): boolean {
  const today = dayNumber(preparedOn);
  return period.to > preparedOn && entries.some(({ start, spread }) => start + spread.days - 1 > today);
}

/** What a reader must know before relying on this report's totals. */
export function caveatsOf(report: Report, money: (amount: Cents) => string): string[] {
  const { assumedTrips, unpaid, held } = report;
  const { otherCars, unassigned, fleetWide } = report.leftOut;
  const leftOut = [
    otherCars.count > 0 && `${counted(otherCars.count, 'other car')} (net ${money(otherCars.net)})`,
    unassigned !== 0 && `${money(unassigned)} of Unassigned income`,
    fleetWide !== 0 && `${money(fleetWide)} of Fleet-wide expenses`,
  ].filter(Boolean);
  const unbanked = [
    held.atEnd !== 0 && `includes ${money(held.atEnd)} not paid out within this period`,
    held.atStart !== 0 && `leaves out ${money(held.atStart)} credited earlier and paid out within it`,
  ].filter(Boolean);
  return [
    leftOut.length > 0 && `Leaves out ${leftOut.join('; ')}.`,
    assumedTrips > 0 && `The paid date of ${counted(assumedTrips, 'trip')} is not known, so the return date is used.`,
    unpaid.trips > 0 &&
      `Leaves out ${money(unpaid.amount)} not yet paid for ${counted(unpaid.trips, 'trip')} that ended in this period.`,
    unbanked.length > 0 &&
      `Turo’s money counts on the day Turo credits it, not when it reaches your bank. So this ${unbanked.join(', and ')}.`,
    hasFutureAmounts(report) && 'Includes amounts on days that are still to come.',
  ].filter((caveat) => caveat !== false);
}
