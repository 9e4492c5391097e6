import type { Write } from '@fleet/server/records/write';

export async function addDemoSchedule(_write: Write): Promise<void> {}
