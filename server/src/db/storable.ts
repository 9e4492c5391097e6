/** At most `limit` characters, all of which PostgreSQL can store. */
export const storable = (text: string, limit: number): string =>
  text
    .slice(0, limit)
    .replaceAll('\0', '')
    .replace(/[\ud800-\udfff]/gu, '');
