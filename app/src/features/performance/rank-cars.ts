import { sortBy } from '@fleet/core/collections';
import type { CarTotals } from '@fleet/core/finances/fleet-totals';
import type { Period } from '@fleet/core/time/days';
import { type Measured, measures, type Setting } from './measures';
import type { Ranking } from './ranking-chips';

export interface RankedCar extends CarTotals {
  /** The figure that the cars are ranked by, unless that is their net. */
  measured: Measured | undefined;
  /** The best is 1, in either order. */
  rank?: number;
}

const scoreOf = ({ measured, net }: RankedCar): number | undefined => (measured ? measured.score : net);

/** A car with too little data is neither best nor worst: it has no rank, and comes last. */
export function rankCars(cars: CarTotals[], ranking: Ranking, period: Period, setting: Setting): RankedCar[] {
  const rows = cars.map((totals) => ({
    ...totals,
    measured: ranking.measure && measures[ranking.measure].of(totals.car, period, setting),
  }));
  const scored = rows.filter((row) => scoreOf(row) !== undefined);
  const ranked = sortBy(scored, (row) => scoreOf(row) ?? 0, 'descending').map((row, at) => ({ ...row, rank: at + 1 }));
  return [...(ranking.isWorstFirst ? ranked.reverse() : ranked), ...rows.filter((row) => scoreOf(row) === undefined)];
}
