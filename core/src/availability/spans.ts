import type { Block } from '../blocks/block';
import { sortBy } from '../collections';
import { addDays, type Day, dayNumber, earlierOf } from '../time/days';
import { dayOf, type LocalTime } from '../time/zones';
import type { Trip } from '../trips/trip';

/** What keeps a car from being rented. */
export type Hold = { kind: 'trip'; record: Trip } | { kind: 'block'; record: Block };

export type Span = Hold & {
  start: LocalTime;
  end: LocalTime;
  /** The same two, as positions. */
  from: number;
  to: number;
  /** Spans that overlap lie side by side: this one is in `lane` of `lanes`. */
  lane: number;
  lanes: number;
};

/** A day number, with the time of day as its fraction. */
export function positionOf(local: LocalTime): number {
  return dayNumber(local) + (Number(local.slice(11, 13)) + Number(local.slice(14)) / 60) / 24;
}

function spanOf(hold: Hold, start: LocalTime, end: LocalTime): Span {
  return { ...hold, start, end, from: positionOf(start), to: positionOf(end), lane: 0, lanes: 1 };
}

/** One row of the calendar, in order of time. */
export function spansOf(trips: readonly Trip[], blocks: readonly Block[]): Span[] {
  const ofTrips = trips
    .filter(({ cancelledAt }) => !cancelledAt)
    .map((record) => spanOf({ kind: 'trip', record }, record.pickupLocal, record.returnLocal));
  const ofBlocks = blocks.map((record) =>
    spanOf({ kind: 'block', record }, `${record.startDate}T00:00`, `${addDays(record.endDate, 1)}T00:00`),
  );
  const spans = sortBy([...ofTrips, ...ofBlocks], ({ start }) => start);
  for (const run of overlappingRuns(spans)) shareOutLanes(run);
  return spans;
}

function overlappingRuns(spans: Span[]): Span[][] {
  const runs: Span[][] = [];
  let reach = '';
  for (const span of spans) {
    if (span.start < reach) runs.at(-1)?.push(span);
    else runs.push([span]);
    if (span.end > reach) reach = span.end;
  }
  return runs.filter((run) => run.length > 1);
}

function shareOutLanes(run: Span[]): void {
  const laneEnds: LocalTime[] = [];
  for (const span of run) {
    const free = laneEnds.findIndex((end) => end <= span.start);
    span.lane = free < 0 ? laneEnds.length : free;
    laneEnds[span.lane] = span.end;
  }
  for (const span of run) span.lanes = laneEnds.length;
}

const USUAL_NIGHTS = 3;

/** The same time of day, some days later. */
export const daysLater = (local: LocalTime, days: number): LocalTime => addDays(local, days) + local.slice(10);

/** Times to offer for a new trip: three nights from 10:00, fitted between the car's other spans. */
export function openingOn(day: Day, spans: readonly Span[] = []): { pickup: LocalTime; back: LocalTime } {
  let pickup = `${day}T10:00`;
  for (const { start, end } of spans) if (start <= pickup && pickup < end && dayOf(end) === day) pickup = end;
  const usualReturn = daysLater(pickup, USUAL_NIGHTS);
  return { pickup, back: earlierOf(usualReturn, spans.find(({ start }) => start > pickup)?.start ?? usualReturn) };
}

/** Times to offer for a trip of which one end may be known. With neither, it starts on `day`. */
export function completedTimes(
  { pickupLocal, returnLocal }: { pickupLocal?: LocalTime; returnLocal?: LocalTime },
  day: Day,
): { pickup: LocalTime; back: LocalTime } {
  const pickup = pickupLocal ?? (returnLocal ? daysLater(returnLocal, -USUAL_NIGHTS) : openingOn(day).pickup);
  return { pickup, back: returnLocal ?? daysLater(pickup, USUAL_NIGHTS) };
}
