import * as field from '@fleet/core/records/fields';
import { type Instant, toInstant } from '@fleet/core/time/zones';
import { strict as chrono } from 'chrono-node';
import ForwardParser from 'email-forward-parser';
import { readWrittenTime } from '../uploads/written-time';
import type { Letter } from './letters';
import { tidyLine, tidyText } from './plain-text';
import { hasReader } from './readers';

const FORWARDS_LIMIT = 3;
/** UTC offsets in minutes for abbreviations that Apple Mail writes and chrono lacks. */
const TIMEZONE_OFFSETS = { HST: -600, HDT: -540 };
const parser = new ForwardParser();

/** The parser's patterns are slow on long lines. */
const inShortLines = (text: string): string => text.replace(/^.{401,}/gm, (line) => line.replace(/.{400}/g, '$&\n'));

/** The original of a mail that was forwarded by hand, perhaps more than once. Any other letter stays as it is. */
export function unwrapForward(outer: Letter, zone: string): Letter {
  let letter = outer;
  for (let count = 0; count < FORWARDS_LIMIT; count++) {
    const { from, subject, date, body } = parseForward(letter);
    if (!from.address || !body) break;
    const sentAt = readQuotedDate(tidyLine(date ?? ''), zone);
    letter = {
      sender: tidyLine(from.address).toLowerCase(),
      subject: tidyLine(subject ?? ''),
      sentAt,
      text: tidyText(body),
      html: letter.html,
      // Dated by its forward, an old change would undo newer ones.
      flaw: sentAt ? undefined : 'The date of the original mail is not clear. Forward it as an attachment instead.',
    };
  }
  return letter;
}

/** The parser ignores the body if `subject` has no forward prefix, but a host may have replaced the subject. */
function parseForward({ sender, subject, text }: Letter): ReturnType<ForwardParser['read']>['email'] {
  const body = inShortLines(text);
  const { forwarded, email } = parser.read(body, subject);
  // In a platform's own mail, a forward header can only be text that a guest typed.
  if (forwarded || hasReader(sender)) return email;

  const quotedEmail = parser.read(body).email;
  return hasReader(quotedEmail.from.address?.toLowerCase() ?? '') ? quotedEmail : email;
}

/** Gmail and Outlook quote the date on the host's own clock; Apple Mail adds the zone. */
function readQuotedDate(written: string, zone: string): Instant | undefined {
  const readings = new Set([readWrittenTime(written, 'day-first'), readWrittenTime(written, 'month-first')]);
  const [local, other] = [...readings].filter((reading) => reading !== undefined);
  if (local) return other ? undefined : toInstant(local, zone);

  const parsed = /\d[/.]\d+[/.]\d/.test(written)
    ? undefined
    : chrono.parse(written, undefined, { timezones: TIMEZONE_OFFSETS })[0]?.start;
  const isCertain = (['year', 'day', 'hour', 'timezoneOffset'] as const).every((part) => parsed?.isCertain(part));
  return isCertain ? field.instant.safeParse(parsed?.date().toISOString()).data : undefined;
}
