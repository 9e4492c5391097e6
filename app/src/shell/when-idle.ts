import type { Unsubscribe } from '../device/device';

// React Native has this, but its types leave it out.
declare function requestIdleCallback(callback: () => void, options: { timeout: number }): number;

const LONGEST_WAIT_MS = 200;

type Job = () => void;

const waiting = new Set<Job>();
let isRequested = false;

function requestTurn(): void {
  if (isRequested || waiting.size === 0) return;
  isRequested = true;
  requestIdleCallback(takeTurn, { timeout: LONGEST_WAIT_MS });
}

function takeTurn(): void {
  isRequested = false;
  const [job] = waiting;
  if (job) waiting.delete(job);
  requestTurn();
  job?.();
}

/** Does the jobs while the app has nothing else to do. Each gets a turn to itself, so a tap waits for one at most. */
export function whenIdle(jobs: Job[]): Unsubscribe {
  for (const job of jobs) waiting.add(job);
  requestTurn();
  return () => {
    for (const job of jobs) waiting.delete(job);
  };
}
