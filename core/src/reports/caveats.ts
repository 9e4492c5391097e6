import type { Cents } from '../money/cents';
import { daysWithin } from '../money/spread';
import { addDays } from '../time/days';
import type { Report } from './report';

export const counted = (count: number, noun: string): string => `${count} ${noun}${count === 1 ? '' : 's'}`;

/** What a reader must know before relying on this report's totals. */
export function caveatsOf(report: Report, money: (amount: Cents) => string): string[] {
  const { assumedTrips, unpaid, period, preparedOn, entries } = report;
  const { otherCars, unassigned, fleetWide } = report.leftOut;
  const leftOut = [
    otherCars.count > 0 && `${counted(otherCars.count, 'other car')} (net ${money(otherCars.net)})`,
    unassigned !== 0 && `${money(unassigned)} of Unassigned income`,
    fleetWide !== 0 && `${money(fleetWide)} of Fleet-wide expenses`,
  ].filter(Boolean);
  const ahead = { from: addDays(preparedOn, 1), to: period.to };
  return [
    leftOut.length > 0 && `Leaves out ${leftOut.join('; ')}.`,
    assumedTrips > 0 && `The paid date of ${counted(assumedTrips, 'trip')} is not known, so the return date is used.`,
    unpaid.trips > 0 &&
      `Leaves out ${money(unpaid.amount)} not yet paid for ${counted(unpaid.trips, 'trip')} that ended in this period.`,
    entries.some(({ spread }) => daysWithin(spread, ahead) > 0) && 'Includes amounts on days that are still to come.',
  ].filter((caveat) => caveat !== false);
}
