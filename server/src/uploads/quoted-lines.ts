interface QuotedLine {
  cells: string[];
  /** The index in the text at which the next line starts. */
  endIndex: number;
}

/**
 * Splits the leading lines of `text` that consist only of quoted cells with no quote or `newline` inside, which is how
 * Turo writes a trip export. It stops at the first other line, or the first one longer than `maxLineLength`.
 */
export function* splitQuotedLines(
  text: string,
  { delimiter, newline }: { delimiter: string; newline: '\n' | '\r' },
  maxLineLength: number,
): Generator<QuotedLine> {
  const linePattern = new RegExp(`^"[^"]*"(?:[${delimiter}]"[^"]*")*\r?$`);
  let startIndex = 0;
  while (startIndex < text.length) {
    const newlineIndex = text.indexOf(newline, startIndex);
    if (newlineIndex < 0 || newlineIndex - startIndex > maxLineLength) return;
    const line = text.slice(startIndex, newlineIndex);
    if (!linePattern.test(line)) return;
    startIndex = newlineIndex + 1;
    yield { cells: line.slice(1, line.lastIndexOf('"')).split(`"${delimiter}"`), endIndex: startIndex };
  }
}
