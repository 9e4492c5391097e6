import { accounts } from './001-accounts';
import { books } from './002-books';

/** Run in the order of their names. A released migration is never edited. */
export const migrations: Record<string, string> = {
  '001-accounts': accounts,
  '002-books': books,
};
