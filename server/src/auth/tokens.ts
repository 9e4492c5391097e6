import { createHash, randomBytes } from 'node:crypto';

export const randomToken = (): string => randomBytes(32).toString('base64url');

/** What is stored in a token's place, so that a backup opens no session. */
export const tokenHash = (token = ''): string => createHash('sha256').update(token).digest('hex');
