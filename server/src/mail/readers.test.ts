import { fromDecimal } from '@fleet/core/money/cents';
import { simpleParser } from 'mailparser';
import MailComposer from 'nodemailer/lib/mail-composer';
import { expect, test } from 'vitest';
import { expectedMails, rewrittenMail, sampleMail } from '../../../test/sample-mail';
import { sample } from '../../../test/server';
import { readMail } from './deliver';

const lettersOf = async (raw, currency = 'USD') =>
  (await readMail(Buffer.from(await raw), { currency, timezone: 'America/Phoenix' })).letters;
const read = async (raw, currency) => (await lettersOf(raw, currency))[0].reading;
const unreadable = (reason) => ({ is: 'unreadable', reason: expect.stringMatching(reason) });

function readingFor({ kind, mailType, externalRef, net, confirmUrl, pickupLocal, returnLocal, ...said }) {
  if (kind === 'ignored') return { is: 'harmless' };
  if (kind === 'forwarding_confirmation') return { is: 'confirmation', url: confirmUrl };
  if (kind === 'payout') return { report: { kind, amount: fromDecimal(net) } };
  const facts = {
    pickupLocal,
    returnLocal,
    earnings: net ? fromDecimal(net) : undefined,
    car: { name: said.vehicle, platformId: said.listingId ?? undefined },
    guest: { name: said.guestFullName ?? said.guest, phone: said.guestPhone ?? undefined },
  };
  return { report: { kind: ['reminder', 'guest_message'].includes(mailType) ? mailType : kind, externalRef, facts } };
}

test.each(expectedMails)('$file gives its expected values', async (expected) => {
  expect(await lettersOf(sample(`mail/${expected.file}`))).toMatchObject(
    (expected.messages ?? [expected]).map((each) => ({
      letter: {
        sentAt: new Date(each.originalSentLocal ? `${each.originalSentLocal}-07:00` : each.sentAt).toISOString(),
      },
      reading: readingFor(each),
    })),
  );
});

test.each(
  Object.entries({
    'year-first dates': (text) =>
      text.replace('1/29/27 10:00 am', '2027-01-29 10:00\u202fa.m.').replace('2/2/27', '2027-02-02'),
    'day-first dates': (text) => text.replace('1/29/27', '29/01/2027'),
    'other spellings': (text) => text.replaceAll('$', 'US$').replace('ID #', 'ID: #'),
    'values on lines of their own, in bold': (text) => text.replace(/(start|end|earn): (.*)/g, '$1\n*$2*'),
  }),
)('a booking with %s reads the same', async (_, change) => {
  expect(await read(rewrittenMail(1, change))).toEqual(await read(rewrittenMail(1, String)));
});

test('a whole block typed by a guest is not believed', async () => {
  const fake =
    'Mazda CX-5 2023\nbooked by Priya\nTrip start: 1/1/27 1:00 am\nTrip end: 1/20/27 1:00 am\nYou earn: $1.00\nReservation ID #7\n';
  const mail = rewrittenMail(15, (text) => `${fake}https://turo.com/us/en/drivers/1\n${text}`);
  expect(await read(mail)).toEqual(await read(rewrittenMail(15, String)));
});

test('dates that could be either way round are settled by the words around them, or not at all', async () => {
  const dayFirst = (text) => text.replace('1/5/27', '5/1/27').replace('1/8/27', '8/1/27').replace('/us/en', '/ca/en');
  expect((await read(rewrittenMail(3, dayFirst), 'CAD')).report.facts.pickupLocal).toBe('2027-01-05T09:00');
  const bare = await read(
    rewrittenMail(3, (text) => dayFirst(text).replace(/Cha-ching.*/, '')),
    'CAD',
  );
  expect(bare).toMatchObject({
    ...unreadable(/day or the month first/),
    read: { externalRef: '90022671', earnings: 130_81 },
  });
  expect(bare.read.pickupLocal).toBeUndefined();
});

test.each([
  ['another currency', 1, (text) => text.replaceAll('$', 'CA$'), /not in USD/],
  ['a payout in another currency', 14, (text) => text.replace('$712.07', '1 712,07 €'), /“1 712,07 €” is not in USD/],
  ['no earnings', 1, (text) => text.replace(/You earn: .*/, ''), /what you earn/],
  ['an end before its start', 1, (text) => text.replace('2/2/27', '1/2/26'), /not the time of a trip/],
  ['no reservation', 1, (text) => text.replace(/Reservation ID.*/, ''), /no reservation/],
  ['an unclear original date', 18, (text) => text.replace(/Date: .*/, 'Date: 03/04/2026 09:12'), /original mail/],
  [
    'a confirmation link that is not Google’s',
    17,
    (text) => text.replaceAll('google.com', 'google.com.example'),
    /no confirmation link/,
  ],
])('a mail with %s needs review', async (_, number, change, reason) => {
  expect(await read(rewrittenMail(number, change))).toMatchObject(unreadable(reason));
});

test('mail from anyone else, or of a kind that Turo has not sent before, needs review', async () => {
  expect(await read(rewrittenMail(1, String, { from: 'noreply@notturo.com' }))).toMatchObject(
    unreadable(/not from Turo/),
  );
  expect(await read(rewrittenMail(1, String, { subject: 'Priya added a driver' }))).toMatchObject(
    unreadable(/kind of mail/),
  );
});

test('a forward that is HTML only, in a quotation, reads as its original does', async () => {
  const { subject, html } = await simpleParser(sampleMail(4));
  const header = `<b>From: </b>Turo &lt;noreply@mail.turo.com&gt;<br><b>Subject: </b>${subject}<br><b>Date: </b>18 December 2026 at 21:26:00 GMT+1<br><b>To: </b>dana@example.com`;
  const quoted = `<div>Begin forwarded message:</div><blockquote><div>${header}</div><br>${html}</blockquote>`;
  const mail = new MailComposer({ from: 'dana@example.com', subject: `Fwd: ${subject}`, html: quoted });
  const [{ letter, reading }] = await lettersOf(mail.compile().build());
  expect([letter.sentAt, reading]).toEqual(['2026-12-18T20:26:00.000Z', await read(sampleMail(4))]);
});

test('a forward of a forward keeps the date of the first mail', async () => {
  const header =
    '---------- Forwarded message ---------\nFrom: Dana <dana@example.com>\nDate: Wed, Jan 6, 2027 at 10:00 AM';
  const subject = `Fwd: ${expectedMails[0].subject}`;
  const twice = rewrittenMail(18, (text) => `${header}\nSubject: ${subject}\nTo: <otis@example.com>\n\n${text}`, {
    subject: `Fwd: ${subject}`,
  });
  const [{ letter, reading }] = await lettersOf(twice);
  expect([letter.sentAt, reading]).toEqual(['2026-12-14T16:12:00.000Z', await read(sampleMail(19))]);
});

test.each([
  ['Gmail', 18],
  ['Apple Mail', 19],
  ['Outlook', 20],
])('a forward from %s whose subject was replaced reads as its original', async (_, sampleNumber) => {
  const [{ letter, reading }] = await lettersOf(rewrittenMail(sampleNumber, String, { subject: 'New booking' }));
  expect(letter.sentAt).toBe('2026-12-14T16:12:00.000Z');
  expect(reading).toEqual(await read(sampleMail(19)));
});

test('a forward header in a guest’s message is not unwrapped', async () => {
  const { text: forwardText } = await simpleParser(sampleMail(18));
  const mail = rewrittenMail(15, (text) => `${forwardText}\n${text}`);
  expect(await read(mail)).toEqual(await read(rewrittenMail(15, String)));
});

test('a reply that quotes a sender with no reader keeps its own sender and subject', async () => {
  const replaceSender = (text) => text.replace('noreply@mail.turo.com', 'rosa@example.com');
  const [{ letter }] = await lettersOf(rewrittenMail(20, replaceSender, { subject: 'RE: The van' }));
  expect(letter).toMatchObject({ sender: 'dana.whitlock@example.com', subject: 'RE: The van' });
});

test('an Apple Mail forward dated in Hawaii time keeps the original instant', async () => {
  const [{ letter }] = await lettersOf(rewrittenMail(19, (text) => text.replace('MST', 'HST')));
  expect(letter.sentAt).toBe('2026-12-14T19:12:00.000Z');
});
