import type { Write } from '@fleet/server/records/write';

export async function addDemoReports(_write: Write): Promise<void> {}
