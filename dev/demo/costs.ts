import type { Write } from '@fleet/server/records/write';

export async function addDemoCosts(_write: Write): Promise<void> {}
