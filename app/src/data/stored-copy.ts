import { sumOf } from '@fleet/core/collections';
import { type Books, type Change, emptyBooks, withChanges } from '@fleet/core/records/books';
import type { ChangesPage } from '@fleet/core/records/changes-page';
import type { Storage } from '../device/device';
import { fillDefaults, fingerprint } from './fingerprint';
import { folderIn } from './folder';
import { openPageStore, type Page, type PageName, type PageStore } from './pages';

/** The server's records as of one write, on the phone's disk. */
export interface StoredCopy {
  books(): Books;
  /** Where the next fetch starts, and how many records of a replacement are already here. */
  position(): { cursor: string | undefined; isReplacing: boolean; records: number };
  /** What is fetched from now on makes a new copy. The old one stays in use until that is whole. */
  startReplacing(): void;
  /** Resolves once the changes are on disk. */
  advance(changes: Change[], upTo: Pick<ChangesPage, 'cursor' | 'more'>): Promise<void>;
}

/** What the index says of a copy. */
interface Listing {
  cursor: string | undefined;
  /** Of the release that fetched it. */
  fingerprint: string;
  pages: PageName[];
}

interface Copy extends Listing {
  books: Books;
  pages: Page[];
}

interface Copies<Each = Copy> {
  current: Each;
  /** As much of a new copy as has been fetched. */
  replacement?: Each;
}

const INDEX_KEY = 'index';
const noCopy: Copy = { books: emptyBooks, cursor: undefined, pages: [], fingerprint };

/**
 * A changed page is written under a new number, and the index, which holds the cursor, goes last. So a kill at
 * any moment leaves the old copy or the new, never a mixture.
 */
export async function openStoredCopy(storage: Storage): Promise<StoredCopy> {
  const pageStore = await openPageStore(folderIn(storage, 'pages'));
  // The server has it all, so a damaged copy is no worse than none.
  let copies = await read(storage, pageStore).catch((): Copies => ({ current: noCopy, replacement: noCopy }));

  return {
    books: () => copies.current.books,
    position() {
      const { current, replacement } = copies;
      const records = sumOf(Object.values(replacement?.books ?? emptyBooks), ({ size }) => size);
      return { cursor: (replacement ?? current).cursor, isReplacing: Boolean(replacement), records };
    },
    startReplacing() {
      copies = { ...copies, replacement: noCopy };
    },
    async advance(changes, { cursor, more }) {
      const before = copies.replacement ?? copies.current;
      const books = changes.length > 0 ? withChanges(before.books, changes) : before.books;
      const after = { books, cursor, fingerprint, pages: await pageStore.revise(before.pages, changes, books) };
      const { current, replacement }: Copies = more ? { ...copies, replacement: after } : { current: after };

      const index: Copies<Listing> = {
        current: listingOf(current),
        replacement: replacement && listingOf(replacement),
      };
      await storage.setItem(INDEX_KEY, JSON.stringify(index));
      copies = { current, replacement };
      // The new copy stands even if this fails, and the next sweep takes what is left.
      await pageStore.removeAllBut([...current.pages, ...after.pages]).catch(() => {});
    },
  };
}

function listingOf({ books: _, pages, ...rest }: Copy): Listing {
  return { ...rest, pages: pages.map(({ number, kind }) => ({ number, kind })) };
}

async function read(storage: Storage, pageStore: PageStore): Promise<Copies> {
  const index: Copies<Listing> = JSON.parse((await storage.getItem(INDEX_KEY)) ?? '');
  const load = async (listing: Listing): Promise<Copy> => ({ ...listing, ...(await pageStore.read(listing.pages)) });
  const [current, resumed] = await Promise.all([
    load(index.current),
    index.replacement?.fingerprint === fingerprint ? load(index.replacement) : undefined,
  ]);
  if (current.fingerprint === fingerprint && current.cursor) return { current, replacement: resumed };

  // Another release stored this copy, and its cursor has passed whatever that release did not know.
  fillDefaults(current.books);
  return { current, replacement: resumed ?? noCopy };
}
