import type { Pdf } from './page';

/** The font has none of these. */
const EMOJI = /\p{Emoji_Presentation}|\ufe0f/gu;

/** Lines that fit a width in the current font. PDFKit's own wrapping takes seconds over one very long word. */
export function wrap(pdf: Pdf, text: string, width: number): string[] {
  const lines = [''];
  let used = 0;

  function add(piece: string): void {
    if (used > 0 && used + pdf.widthOfString(piece.trimEnd()) > width) {
      lines.push('');
      used = 0;
    }
    lines[lines.length - 1] += piece;
    used += pdf.widthOfString(piece);
  }

  for (const word of text.replace(EMOJI, '').trim().split(/\s+/)) {
    const pieces = pdf.widthOfString(word) > width ? [...word, ' '] : [`${word} `];
    pieces.forEach(add);
  }
  return lines.map((line) => line.trimEnd());
}

export const shortened = (text: string, length: number): string =>
  text.length > length ? `${text.slice(0, length)}…` : text;
