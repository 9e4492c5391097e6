import { NAME_LIMIT } from '@fleet/core/records/fields';
import { compile } from 'html-to-text';
import { storable } from '../db/storable';

const plainBlocks = ['td', 'th', 'blockquote', 'ul', 'ol', 'li', 'h1', 'h2', 'h3', 'h4', 'h5', 'h6'];

/** Each table cell becomes a line, and a link's address follows its text in angle brackets. */
export const textOfHtml: (html: string) => string = compile({
  wordwrap: false,
  // A forward's header can stand outside the original's body element.
  baseElements: { selectors: [] },
  limits: { maxDepth: 200 },
  selectors: [
    { selector: 'img', format: 'skip' },
    { selector: 'a', options: { linkBrackets: ['<', '>'], hideLinkHrefIfSameAsText: true } },
    ...plainBlocks.map((selector) => ({ selector, format: 'block' })),
  ],
});

export const tidyLine = (line: string, limit = NAME_LIMIT): string =>
  storable(line.replace(/[\u00ad\u200b\u200e\u200f]/g, '').replace(/\s+/g, ' '), limit).trim();

export function tidyText(text: string): string {
  return text
    .split(/\r\n?|\n/)
    .map((line) => tidyLine(line, line.length))
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
