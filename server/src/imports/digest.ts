import { createHash } from 'node:crypto';

/** A short name that is the same for the same content. */
export function digestOf(content: string | Buffer): string {
  return createHash('sha256').update(content).digest('base64url').slice(0, 22);
}
