import { ALL_TIME, dayNumber } from '@fleet/core/time/days';

export const DAY_WIDTH = 34;
export const ROW_HEIGHT = 58;
export const NAME_WIDTH = 86;
/** The grid cannot grow with the text. The list and Free cars give the same answers at any size. */
export const TEXT_GROWTH = 1.3;

const FIRST_DAY = dayNumber(ALL_TIME.from);

/** Where a day number, which may have a fraction, lies along the grid. */
export const xOf = (position: number): number => (position - FIRST_DAY) * DAY_WIDTH;
export const positionAt = (x: number): number => FIRST_DAY + x / DAY_WIDTH;

/** Every day that a record can have, so nothing ever shifts to make room. */
export const GRID_WIDTH = xOf(dayNumber(ALL_TIME.to) + 1);
