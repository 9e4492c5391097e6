import { z } from 'zod';
import { derivedId } from '../records/derived-id';
import * as field from '../records/fields';

/** One item of `GET /notifications`. */
export const notification = z.object({
  id: z.guid(),
  title: z.string(),
  body: z.string(),
  screen: z.string().describe('The screen of the app that a tap opens.'),
  recordId: z.guid().nullable().describe('The record that the screen shows.'),
  createdAt: z.iso.datetime(),
});
export type Notification = z.output<typeof notification>;

export const notificationPage = z.object({ items: z.array(notification), nextCursor: z.string().nullable() });

/** Something to tell a host. */
export interface News {
  /** Names what happened. News with a key that the account has already heard is dropped. */
  key: string;
  title: string;
  body: string;
  /** A route of the app, which takes `{ id: recordId }` or nothing. */
  screen: string;
  recordId?: string | null;
}

/** A phone that schedules news ahead arrives at the feed's id for it, and so never shows it twice. */
export const notificationId = (accountId: string, key: string): string => derivedId(accountId, key);

export const newDevice = z.object({
  token: field.longText.min(1, 'Fill this in').max(500, 'Use at most 500 characters'),
  name: field.shortText.default(''),
});

export const registeredDevice = z.object({
  id: z.guid(),
  cursor: z.string().nullable().describe('Pass it to `/notifications` for what happens from now on.'),
});
