import { randomUUID } from 'node:crypto';
import type { Kind } from '@fleet/core/records/kinds';
import { applyEdit, type Write } from '@fleet/server/records/write';

/** Adds a record by the same rules as a host's edit. Resolves to its id. */
export async function create(write: Write, kind: Kind, fields: Record<string, unknown>): Promise<string> {
  const id = randomUUID();
  await applyEdit(write, { action: 'create', kind, id, fields });
  return id;
}
