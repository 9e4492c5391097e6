import { setTimeout as pause } from 'node:timers/promises';
import { allAccounts } from './account/all-accounts';
import { isLockTimeout } from './records/write';
import { addDueExpenses } from './recurring-expenses/add-due-expenses';
import { announceReminders } from './reminders/reminders';
import type { Services } from './services';

/** Brings one account up to date with the clock. Every server runs it, so it must be safe to repeat. */
type Job = (services: Services, accountId: string) => Promise<unknown>;

const jobs: Job[] = [announceReminders, addDueExpenses];
const INTERVAL_MS = 10 * 60_000;

export async function runScheduledWork(services: Services, stopping?: AbortSignal): Promise<void> {
  for (const { id } of await allAccounts(services.database)) {
    if (stopping?.aborted) return;
    for (const job of jobs) {
      await job(services, id).catch((err) => {
        // An account that is busy with an import can wait for the next round.
        if (!isLockTimeout(err)) services.reportError(err, { during: job.name, accountId: id });
      });
    }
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
