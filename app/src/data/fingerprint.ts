import type { Books } from '@fleet/core/records/books';
import { kindNames, kinds } from '@fleet/core/records/kinds';
import type { z } from 'zod';

/** The kinds and fields that this release knows. It skips any others that the server sends. */
export const fingerprint = kindNames.map((kind) => `${kind}(${Object.keys(kinds[kind].record.shape).sort()})`).join();

/** Gives the records that another release stored the fields that they lack. */
export function fillDefaults(books: Books): void {
  for (const kind of kindNames) {
    for (const [field, schema] of Object.entries<z.ZodType>(kinds[kind].record.shape)) {
      const value = schema.safeParse(undefined).data ?? null;
      for (const record of books[kind].values()) if (!(field in record)) Reflect.set(record, field, value);
    }
  }
}
