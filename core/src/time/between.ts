import type { LocalTime } from './zones';

type Timed = { at: LocalTime };

/** Of items in time order, those from one day or local time until, but not including, another. */
export function between<Item extends Timed>(inOrder: Item[], from: string, until: string): Item[] {
  return inOrder.slice(countBefore(inOrder, from), countBefore(inOrder, until));
}

function countBefore(inOrder: Timed[], time: string): number {
  let [low, high] = [0, inOrder.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((inOrder[middle] as Timed).at < time) low = middle + 1;
    else high = middle;
  }
  return low;
}
