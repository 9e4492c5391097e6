const prefixes = { trips: 'T', adjustments: 'A', expenses: 'E' };

/**
 * Names a record's rows in an itemised report, and its receipts' files: `E-3F9A01C27B`.
 * The letter also keeps a spreadsheet from reading the digits as a number.
 */
export function itemReference(kind: keyof typeof prefixes, id: string): string {
  return `${prefixes[kind]}-${id.slice(-10).toUpperCase()}`;
}
