import { z } from 'zod';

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
