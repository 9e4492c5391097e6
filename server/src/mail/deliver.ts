import type { Account } from '@fleet/core/account/account';
import { put, remove } from '@fleet/core/records/books';
import { derivedId } from '@fleet/core/records/derived-id';
import { NOTE_LIMIT } from '@fleet/core/records/fields';
import { storable } from '../db/storable';
import { digestOf } from '../digest';
import { receive } from '../imports/receive';
import { notify } from '../notifications/notify';
import { findRecords, saveChanges } from '../records/store';
import type { Write } from '../records/write';
import { type Letter, lettersIn } from './letters';
import type { Reading } from './reader';
import { readLetter } from './readers';

export interface ReadMail {
  id: string;
  raw: Buffer;
  /** A letter's `id` names its event, or its item under Needs review. */
  letters: { id: string; letter: Letter; reading: Reading }[];
}

/** The slow part of a delivery, which needs no lock. */
export async function readMail(raw: Buffer, account: Pick<Account, 'currency' | 'timezone'>): Promise<ReadMail> {
  const id = derivedId('mail', digestOf(raw));
  const letters = (await lettersIn(raw, account.timezone)).map((letter, at) => ({
    id: derivedId(id, `letter ${at}`),
    letter,
    reading: readLetter(letter, account),
  }));
  return { id, raw, letters };
}

/** Stores a mail and all that follows from it. A sender's retry of the same bytes changes nothing. */
export async function deliver(write: Write, mail: ReadMail): Promise<void> {
  const { tx, accountId, now } = write;
  const isNew = await tx
    .insertInto('mails')
    .values({ accountId, id: mail.id, raw: mail.raw, receivedAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!isNew) return;
  await applyMail(write, mail, now);
  await updateMailbox(write, mail);
}

/** Safe to repeat: a report counts once, and what the host dismissed stays dismissed. */
export async function applyMail(write: Write, { letters }: ReadMail, receivedAt: string): Promise<void> {
  const waiting = await findRecords(write, 'reviewItems', { id: { oneOf: letters.map(({ id }) => id) } });
  for (const { id, letter, reading } of letters) {
    const earlier = waiting.find((item) => item.id === id);
    if (reading.is === 'unreadable') {
      const { sender, subject, text } = letter;
      const { dismissed = false, tripId = null } = earlier ?? {};
      const found = {
        text: storable(text, NOTE_LIMIT),
        reason: storable(reading.reason, NOTE_LIMIT),
        read: reading.read ?? {},
      };
      await saveChanges(write, [put('reviewItems', { id, dismissed, tripId, sender, subject, receivedAt, ...found })]);
      continue;
    }
    if (earlier) await saveChanges(write, [remove('reviewItems', id)]);
    if (reading.is === 'report')
      await receive(write, { ...reading.report, via: 'mail', origin: id, occurredAt: letter.sentAt ?? receivedAt });
  }
}

async function updateMailbox(write: Write, { id, letters }: ReadMail): Promise<void> {
  const [mailbox] = await findRecords(write, 'mailboxes');
  const [link] = letters.flatMap(({ reading }) => (reading.is === 'confirmation' ? reading.url : []));
  const confirmationUrl = link ?? mailbox?.confirmationUrl ?? null;
  const linkOpened = !link && Boolean(mailbox?.linkOpened);
  await saveChanges(write, [
    put('mailboxes', { id: write.accountId, lastMailAt: write.now, confirmationUrl, linkOpened }),
  ]);
  if (!link) return;
  const body = 'Open its link, and your bookings start to arrive.';
  await notify(write, { key: `mail ${id}`, title: 'Gmail asks you to confirm', body, screen: 'ConnectBookings' });
}
