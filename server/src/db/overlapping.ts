export type Job = () => Promise<void>;

const AT_ONCE = 4;

/**
 * Starts each job while the next is being prepared, so that Node and PostgreSQL work at the same time.
 * It fails only when every job has ended, or a late query would outlive its transaction.
 */
export async function overlapping(jobs: AsyncIterable<Job>): Promise<void> {
  const running: Promise<unknown>[] = [];
  const failures: unknown[] = [];
  try {
    for await (const job of jobs) {
      if (running.length === AT_ONCE) await running.shift();
      if (failures.length > 0) break;
      running.push(job().catch((error) => failures.push(error)));
    }
  } catch (error) {
    failures.push(error);
  }
  await Promise.all(running);
  if (failures.length > 0) throw failures[0];
}
