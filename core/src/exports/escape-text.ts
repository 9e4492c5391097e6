/** Evaluated by a spreadsheet, even in quotes. */
const FORMULA = /^\s*[=+\-@＝＋－＠]|^[\t\r\n]/;

const DIGIT = /[0-9０-９]/;

/** `007`, `1E5`, `$1.50`, `(12)`, `50%`, `1/2`, `10:30`. */
const NUMBER = /^[\s(\p{Sc}.,+-]*\p{Nd}[\p{Nd}\s.,:/]*(e[+-]?\d+\s*)?([)%\p{Sc}+-]\s*)*$/iu;

const MONTH =
  'jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|(nov|dec)(ember)?';
const WEEKDAY = '(mon|fri|sun)(day)?|tue(sday)?|wed(nesday)?|thu(rsday)?|sat(urday)?';
/** `3-4`, `MAR1`, `Jan 5, 2027`, `5 pm`, `2027-01-09T10:00`. Overlapping alternatives would backtrack exponentially. */
const DATE_OR_TIME = new RegExp(
  `^((\\d{1,2}|\\d{4})(?!\\d)(t(?=\\d\\d?:))?|[\\s.,:/-]|${MONTH}|${WEEKDAY})+([ap]m| [ap])?$`,
  'i',
);

const BOOLEAN_OR_ERROR = /^(true|false|#n\/a|#name\?|#(div\/0|null|num|ref|value)!)$/i;

/** Parsed without loss: an ISO date or month, or an integer. Excel displays 12 or more digits with an exponent. */
const LOSSLESS = /^(0|[1-9]\d{0,10}|\d{4}-\d\d(-\d\d)?)$/;

function isAlteredByParsing(text: string): boolean {
  if (LOSSLESS.test(text)) return false;
  const trimmed = text.trim();
  if (BOOLEAN_OR_ERROR.test(trimmed)) return true;
  return DIGIT.test(trimmed) && (NUMBER.test(trimmed) || DATE_OR_TIME.test(trimmed));
}

/** Prefixes `text` with `'` if a spreadsheet would evaluate or alter it. CSV quoting prevents neither. */
export function escapeText(text: string): string {
  return FORMULA.test(text) || isAlteredByParsing(text) ? `'${text}` : text;
}
