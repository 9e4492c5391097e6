import { chunks, groupBy } from '@fleet/core/collections';
import { type Books, type Change, emptyBooks, withChanges } from '@fleet/core/records/books';
import { type Kind, kindNames } from '@fleet/core/records/kinds';
import type { Storage } from '../device/device';

/** The server's records as of one write. */
export interface Copy {
  books: Books;
  cursor: string | undefined;
  version: number;
}

export interface Fetched extends Omit<Copy, 'books'> {
  changes: Change[];
  /** The changes are the whole account, and replace what the phone had. */
  isEverything: boolean;
}

export interface StoredCopy {
  initial: Copy;
  /** Resolves to the new copy once it is on disk. */
  advance(copy: Copy, fetched: Fetched): Promise<Copy>;
}

interface Page {
  number: number;
  kind: Kind;
  ids: string[];
}

interface Index extends Omit<Copy, 'books'> {
  format: 1;
  pages: Omit<Page, 'ids'>[];
}

const INDEX_KEY = 'index';
const PAGE_RECORDS = 500;
/** At three bytes a character, this is still well under Android's 2 MB for one value. */
const PAGE_LENGTH = 550_000;
const noCopy: Copy = { books: emptyBooks, cursor: undefined, version: 0 };

/**
 * Keeps the copy in pages. A changed page is written under a new number, and the index, which holds the cursor,
 * goes last. So a kill at any moment leaves the old copy or the new, never a mixture.
 */
export async function openStoredCopy(storage: Storage): Promise<StoredCopy> {
  let { copy: initial, pages } = await read(storage);
  let lastNumber = Math.max(0, ...pages.map(({ number }) => number));

  async function writePage(kind: Kind, ids: string[], books: Books): Promise<Page[]> {
    const text = JSON.stringify(ids.map((id) => books[kind].get(id)));
    if (text.length > PAGE_LENGTH && ids.length > 1) return writePages(kind, ids, books, Math.ceil(ids.length / 2));
    const number = ++lastNumber;
    await storage.setItem(String(number), text);
    return [{ number, kind, ids }];
  }

  async function writePages(kind: Kind, ids: string[], books: Books, size = PAGE_RECORDS): Promise<Page[]> {
    const written: Page[] = [];
    for (const part of chunks(ids, size)) written.push(...(await writePage(kind, part, books)));
    return written;
  }

  return {
    initial,
    async advance(copy, { changes, cursor, version, isEverything }) {
      const books = withChanges(isEverything ? emptyBooks : copy.books, changes);
      let next = isEverything ? [] : pages;
      for (const [kind, ofKind] of groupBy(changes, (change) => change.kind)) {
        const changed = new Set(ofKind.map(({ id }) => id));
        // New records join the kind's last page, or each would get a page to itself.
        const last = next.filter((page) => page.kind === kind).at(-1);
        const isStale = (page: Page): boolean =>
          page === last || (page.kind === kind && page.ids.some((id) => changed.has(id)));
        const stale = next.filter(isStale);
        const ids = new Set([...stale.flatMap((page) => page.ids), ...changed]);
        const written = await writePages(
          kind,
          [...ids].filter((id) => books[kind].has(id)),
          books,
        );
        next = [...next.filter((page) => !stale.includes(page)), ...written];
      }

      const index: Index = { format: 1, cursor, version, pages: next.map(({ number, kind }) => ({ number, kind })) };
      await storage.setItem(INDEX_KEY, JSON.stringify(index));
      pages = next;
      // The new copy stands even if this fails, and the next sweep takes what is left.
      await sweep(storage, pages).catch(() => {});
      return { books, cursor, version };
    },
  };
}

async function sweep(storage: Storage, pages: Page[]): Promise<void> {
  const inUse = new Set([INDEX_KEY, ...pages.map(({ number }) => String(number))]);
  await storage.removeMany((await storage.getAllKeys()).filter((key) => !inUse.has(key)));
}

async function read(storage: Storage): Promise<{ copy: Copy; pages: Page[] }> {
  const indexText = await storage.getItem(INDEX_KEY);
  const index: Index | undefined = indexText ? JSON.parse(indexText) : undefined;
  const texts = await Promise.all(index?.pages.map(({ number }) => storage.getItem(String(number))) ?? []);
  if (!index || texts.includes(null)) return { copy: noCopy, pages: [] };

  const books = Object.fromEntries(kindNames.map((kind) => [kind, new Map<string, unknown>()]));
  const pages = index.pages.map((page, at) => {
    const records: { id: string }[] = JSON.parse(texts[at] as string);
    for (const record of records) books[page.kind]?.set(record.id, record);
    return { ...page, ids: records.map(({ id }) => id) };
  });
  return { copy: { books: books as unknown as Books, cursor: index.cursor, version: index.version }, pages };
}
