import type { Write } from '@fleet/server/records/write';

export async function addDemoMail(_write: Write): Promise<void> {}
