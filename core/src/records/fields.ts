import { z } from 'zod';
import { AMOUNT_LIMIT, DECIMAL, fromDecimal, toDecimal } from '../money/cents';
import { ALL_TIME } from '../time/days';
import { type Instant, instantOf } from '../time/zones';

// Parsing turns the form used in JSON and PostgreSQL into the one used in code; encoding turns it back.

export const NAME_LIMIT = 200;
export const NOTE_LIMIT = 10_000;

export const id = z.guid({ error: 'Choose one' }).toLowerCase();
export const optionalId = id.nullable().default(null);

// PostgreSQL can store neither a zero byte nor half of a surrogate pair.
const isStorable = (value: string): boolean => !value.includes('\0') && !/[\ud800-\udfff]/u.test(value);

function text(limit: number): z.ZodString {
  return z
    .string({ error: 'Fill this in' })
    .trim()
    .max(limit, `Use at most ${limit} characters`)
    .refine(isStorable, 'Remove the characters that are not text');
}

export const shortText = text(NAME_LIMIT);
export const name = shortText.min(1, 'Fill this in');
export const longText = text(NOTE_LIMIT);
export const note = longText.default('');

/** Empty text is stored as null. */
export const optionalText = z
  .codec(shortText.nullable(), shortText.nullable(), {
    decode: (value) => value || null,
    encode: (value) => value || null,
  })
  .default(null);

export const email = shortText.toLowerCase().regex(z.regexes.unicodeEmail, 'Enter an email address');
export const optionalEmail = optionalText
  .unwrap()
  .refine((value) => !value || z.regexes.unicodeEmail.test(value.trim()), 'Enter an email address')
  .default(null);

const AMOUNT_FORM = 'Write the amount as text with at most two decimals, such as "400.00"';

/** A total, which may be negative and has no limit. */
export const sum = z.codec(
  z.string({ error: AMOUNT_FORM }).regex(DECIMAL, AMOUNT_FORM),
  z.int({ error: 'Enter an amount' }),
  {
    decode: fromDecimal,
    encode: toDecimal,
  },
);
export const signedAmount = sum.refine((cents) => Math.abs(cents) < AMOUNT_LIMIT, 'Enter less than 1,000,000,000');
export const amount = signedAmount.refine((cents) => cents >= 0, 'Enter zero or more');

export const optionalAmount = amount.nullable().default(null);

const isInRange = (value: string): boolean => value >= ALL_TIME.from && value.slice(0, 10) <= ALL_TIME.to;
const OUT_OF_RANGE = 'Choose a date from 1990 to 2100';

export const day = z.iso.date({ error: 'Choose a date' }).refine(isInRange, OUT_OF_RANGE);
export const optionalDay = day.nullable().default(null);
export const localTime = z.string().regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d$/);

/** Converts a valid ISO 8601 `dateTime` to UTC with milliseconds. Stored values already are, and skip the slow `Date`. */
function normalizeInstant(dateTime: string): Instant {
  return /\.\d{3}Z$/.test(dateTime) ? dateTime : instantOf(Date.parse(dateTime));
}

const NO_TIME = 'Choose a date and time';
export const instant = z.codec(
  z.union([z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: -1 })], {
    error: 'Write a date and time with an offset, such as "2027-01-30T10:00:00Z"',
  }),
  z.string({ error: NO_TIME }).refine(isInRange, OUT_OF_RANGE),
  { decode: normalizeInstant, encode: (value) => value },
);
export const optionalInstant = instant.nullable().default(null);

/** A number on the odometer, in the account's unit. */
export const distance = z
  .int({ error: 'Enter a whole number' })
  .min(0, 'Enter zero or more')
  .max(9_999_999, 'Enter less than 10,000,000');
export const optionalDistance = distance.nullable().default(null);
