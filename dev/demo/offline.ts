import type { Write } from '@fleet/server/records/write';

export async function addDemoOffline(_write: Write): Promise<void> {}
