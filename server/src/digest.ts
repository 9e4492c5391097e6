import { createHash, type Hash } from 'node:crypto';
import { chunks } from '@fleet/core/collections';
import { inTurns } from './in-turns';

const shortName = (hash: Hash): string => hash.digest('base64url').slice(0, 22);

/** A short name that is the same for the same content. */
export function digestOf(content: string | Buffer): string {
  return shortName(createHash('sha256').update(content));
}

/** The same for a long list, whose text is never held whole. */
export async function digestOfEach<Item>(items: Item[], lineOf: (item: Item) => string): Promise<string> {
  const hash = createHash('sha256');
  await inTurns(chunks(items, 100), (some) => hash.update(`${some.map(lineOf).join('\n')}\n`));
  return shortName(hash);
}
