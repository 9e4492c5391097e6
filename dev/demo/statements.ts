import type { Write } from '@fleet/server/records/write';

export async function addDemoStatements(_write: Write): Promise<void> {}
