import { chunks, groupBy, joined } from '@fleet/core/collections';
import { type Books, type Change, createBooks } from '@fleet/core/records/books';
import type { AnyRecord } from '@fleet/core/records/car-index';
import type { Kind } from '@fleet/core/records/kinds';
import type { Storage } from '../device/device';

/** One stored value, which holds some records of one kind. It is never altered once written. */
export interface Page {
  number: number;
  kind: Kind;
  ids: string[];
}

export type PageName = Omit<Page, 'ids'>;

export interface PageStore {
  /** Rejects if a page is missing or damaged. */
  read(names: PageName[]): Promise<{ books: Books; pages: Page[] }>;
  /** Writes anew the pages that the changes touch. Resolves to all the pages that `books` now takes. */
  revise(pages: Page[], changes: Change[], books: Books): Promise<Page[]>;
  removeAllBut(pages: Page[]): Promise<void>;
}

const PAGE_RECORDS = 500;
/** At three bytes a character, this is still well under Android's 2 MB for one value. */
const PAGE_LENGTH = 550_000;

export async function openPageStore(storage: Storage): Promise<PageStore> {
  let lastNumber = Math.max(0, ...(await storage.getAllKeys()).map(Number));

  async function write(kind: Kind, ids: string[], books: Books, size = PAGE_RECORDS): Promise<Page[]> {
    const written: Page[] = [];
    for (const part of chunks(ids, size)) {
      const text = JSON.stringify(part.map((id) => books[kind].get(id)));
      if (text.length > PAGE_LENGTH && part.length > 1) {
        written.push(...(await write(kind, part, books, Math.ceil(part.length / 2))));
      } else {
        const number = ++lastNumber;
        await storage.setItem(String(number), text);
        written.push({ number, kind, ids: part });
      }
    }
    return written;
  }

  return {
    async read(names) {
      // A missing page's number must not be given to another while an index still names it.
      lastNumber = Math.max(lastNumber, ...names.map(({ number }) => number));
      const texts = await Promise.all(names.map(({ number }) => storage.getItem(String(number))));
      const parsed = names.map((name, index) => ({ name, records: JSON.parse(texts[index] ?? '') as AnyRecord[] }));
      return {
        books: createBooks((kind) =>
          joined(parsed.filter(({ name }) => name.kind === kind).map(({ records }) => records)),
        ),
        pages: parsed.map(({ name, records }) => ({ ...name, ids: records.map(({ id }) => id) })),
      };
    },
    async revise(pages, changes, books) {
      let next = pages;
      for (const [kind, ofKind] of groupBy(changes, (change) => change.kind)) {
        const changed = new Set(ofKind.map(({ id }) => id));
        // New records join the kind's last page, or each would get a page to itself.
        const stale = next
          .filter((page) => page.kind === kind)
          .filter(
            ({ ids }, at, { length }) =>
              (at === length - 1 && ids.length < PAGE_RECORDS) || ids.some((id) => changed.has(id)),
          );
        const ids = [...new Set([...stale.flatMap((page) => page.ids), ...changed])];
        const kept = ids.filter((id) => books[kind].has(id));
        next = [...next.filter((page) => !stale.includes(page)), ...(await write(kind, kept, books))];
      }
      return next;
    },
    async removeAllBut(pages) {
      const inUse = new Set(pages.map(({ number }) => String(number)));
      await storage.removeMany((await storage.getAllKeys()).filter((key) => !inUse.has(key)));
    },
  };
}
