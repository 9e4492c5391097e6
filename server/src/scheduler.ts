import { setTimeout as pause } from 'node:timers/promises';
import { withPolicy } from './db/scope';
import { addDueExpenses } from './recurring-expenses/add-due-expenses';
import { announceReminders } from './reminders/reminders';
import type { Services } from './services';

/** Brings one account up to date with the clock. Every server runs it, so it must be safe to repeat. */
export type Job = (services: Services, accountId: string) => Promise<unknown>;

const jobs: Job[] = [announceReminders, addDueExpenses];
const INTERVAL_MS = 10 * 60_000;

export async function runScheduledWork(services: Services, stopping?: AbortSignal): Promise<void> {
  const accounts = await withPolicy(services.database, 'scheduler', 'on', (tx) =>
    tx.selectFrom('accounts').select('id').execute(),
  );
  for (const { id } of accounts) {
    if (stopping?.aborted) return;
    for (const job of jobs)
      await job(services, id).catch((err) => services.reportError(err, { during: job.name, accountId: id }));
  }
}

export function startScheduler(services: Services): { stop(): Promise<void> } {
  const stopping = new AbortController();
  const { signal } = stopping;

  async function keepRunning(): Promise<void> {
    while (!signal.aborted) {
      await runScheduledWork(services, signal).catch((err) => services.reportError(err, { during: 'scheduled work' }));
      await pause(INTERVAL_MS, undefined, { signal }).catch(() => {});
    }
  }

  const running = keepRunning();
  return {
    stop() {
      stopping.abort();
      return running;
    },
  };
}
