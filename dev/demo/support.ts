import type { Write } from '@fleet/server/records/write';

export async function addDemoSupport(_write: Write): Promise<void> {}
