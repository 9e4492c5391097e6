export type Job = () => Promise<void>;

/** High enough that PostgreSQL still has queued statements while Node prepares the next batch. */
const MAX_RUNNING_JOBS = 8;

/**
 * Starts each job while the next is being prepared, so that Node and PostgreSQL work at the same time.
 * It fails only when every job has ended, or a late query would outlive its transaction.
 */
export async function overlapping(jobs: AsyncIterable<Job>): Promise<void> {
  const running: Promise<unknown>[] = [];
  const failures: unknown[] = [];
  try {
    for await (const job of jobs) {
      if (running.length === MAX_RUNNING_JOBS) await running.shift();
      if (failures.length > 0) break;
      running.push(job().catch((error) => failures.push(error)));
    }
  } catch (error) {
    failures.push(error);
  }
  await Promise.all(running);
  if (failures.length > 0) throw failures[0];
}
