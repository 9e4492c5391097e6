import { type FieldsOf, type Kind, kinds } from '@fleet/core/records/kinds';
import { validOrRefused } from '@fleet/core/refusal';
import type { z } from 'zod';
import type { AccountData } from './account-data';

/** How screens change records. Each call resolves once the edit is on disk, or rejects with a `Refusal`. */
export interface Editor {
  /** Resolves to the new record's id. Given the id of one that the server refused, it takes that one's place. */
  create<K extends Kind>(kind: K, fields: Partial<FieldsOf<K>>, id?: string): Promise<string>;
  update<K extends Kind>(kind: K, id: string, fields: Partial<FieldsOf<K>>): Promise<void>;
  delete(kind: Kind, id: string): Promise<void>;
}

export function encodeFields(kind: Kind, fields: object): Record<string, unknown> {
  const schema: z.ZodType<object, Record<string, unknown>> = kinds[kind].update;
  return validOrRefused(schema.safeEncode(fields));
}

export function createEditor({ save }: Pick<AccountData, 'save'>, randomId: () => string): Editor {
  return {
    async create(kind, fields, id = randomId()) {
      await save({ action: 'create', kind, id, fields: encodeFields(kind, fields) });
      return id;
    },
    update: async (kind, id, fields) => save({ action: 'update', kind, id, fields: encodeFields(kind, fields) }),
    delete: (kind, id) => save({ action: 'delete', kind, id }),
  };
}
