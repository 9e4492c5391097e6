import type { Write } from '@fleet/server/records/write';

export async function addDemoCare(_write: Write): Promise<void> {}
