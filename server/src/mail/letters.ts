import * as field from '@fleet/core/records/fields';
import { type Instant, instantOf } from '@fleet/core/time/zones';
import { type ParsedMail, simpleParser } from 'mailparser';
import { unwrapForward } from './forwards';
import { textOfHtml, tidyLine, tidyText } from './plain-text';

/** One mail as its first sender wrote it, out of whatever it was forwarded in. */
export interface Letter {
  /** An address, in lower case. */
  sender: string;
  subject: string;
  sentAt: Instant | undefined;
  /** Trimmed lines, with no runs of spaces or of empty lines. */
  text: string;
  html: string;
  /** Why it cannot be read, whoever sent it. */
  flaw?: string;
}

const NESTING_LIMIT = 3;
const ATTACHED_LIMIT = 200;
const TEXT_LIMIT = 50_000;
const HTML_LIMIT = 500_000;
/** Converting HTML takes the square of its depth in time. */
const TAG_LIMIT = 10_000;
const BLANK: Letter = { sender: '', subject: '', sentAt: undefined, text: '', html: '' };

// `ignoreEmbedded` hands an attached mail over whole, instead of adding its text to this one's.
const parsing = { ignoreEmbedded: true, skipHtmlToText: true, skipTextToHtml: true, skipImageLinks: true };

/** The letters in a mail: itself, the one that it forwards, or those attached to it. It never rejects. */
export async function lettersIn(raw: Buffer, zone: string): Promise<Letter[]> {
  const letters: Letter[] = [];
  const queue = [{ raw, depth: 0 }];
  for (const { raw: bytes, depth } of queue) {
    const { letter, attached } = await open(bytes);
    if (queue.length + attached.length > ATTACHED_LIMIT + 1)
      letters.push({ ...letter, flaw: `Over ${ATTACHED_LIMIT} mails are attached. Forward fewer at a time.` });
    else if (attached.length === 0) letters.push(letter.flaw ? letter : unwrapForward(letter, zone));
    else if (depth < NESTING_LIMIT) queue.push(...attached.map((each) => ({ raw: each, depth: depth + 1 })));
    else letters.push({ ...letter, flaw: 'It holds mails within mails, too many layers deep.' });
  }
  return letters;
}

async function open(raw: Buffer): Promise<{ letter: Letter; attached: Buffer[] }> {
  const mail = await simpleParser(raw, parsing).catch(() => undefined);
  const letter = mail ? letterOf(mail) : BLANK;
  const attached = (mail?.attachments ?? [])
    .filter(({ contentType, filename }) => contentType === 'message/rfc822' || filename?.toLowerCase().endsWith('.eml'))
    .map(({ content }) => content);
  if (letter.text) return { letter, attached };
  const flaw = mail ? 'The mail is empty or damaged.' : 'The mail is damaged, or has too many parts.';
  return { letter: { ...letter, text: tidyText(raw.toString('utf8', 0, TEXT_LIMIT)), flaw }, attached };
}

function letterOf(mail: ParsedMail): Letter {
  const wholeHtml = mail.html || '';
  const html = wholeHtml.slice(0, HTML_LIMIT).split('<', TAG_LIMIT).join('<');
  const text = mail.text?.trim() || textOfHtml(html);
  // The parser puts the present time in place of a date that it cannot read.
  const sentAt = Date.parse(mail.headerLines.find(({ key }) => key === 'date')?.line.slice('date:'.length) ?? '');
  return {
    sender: tidyLine(mail.from?.value[0]?.address ?? '').toLowerCase(),
    subject: tidyLine(mail.subject ?? ''),
    sentAt: Number.isNaN(sentAt) ? undefined : field.instant.safeParse(instantOf(sentAt)).data,
    text: tidyText(text.slice(0, TEXT_LIMIT)),
    html,
    // Reading only its start could take a guest's words for the platform's.
    flaw: text.length > TEXT_LIMIT || html !== wholeHtml ? 'The mail is too long to be a booking.' : undefined,
  };
}
