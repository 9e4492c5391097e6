import { accounts } from './001-accounts';
import { books } from './002-books';
import { schedule } from './003-schedule';
import { care } from './004-care';
import { mail } from './005-mail';
import { offline } from './006-offline';
import { reports } from './007-reports';
import { support } from './008-support';
import { costs } from './009-costs';
import { statements } from './010-statements';

/** Run in the order of their names. A released migration is never edited. */
export const migrations: Record<string, string> = {
  '001-accounts': accounts,
  '002-books': books,
  '003-schedule': schedule,
  '004-care': care,
  '005-mail': mail,
  '006-offline': offline,
  '007-reports': reports,
  '008-support': support,
  '009-costs': costs,
  '010-statements': statements,
};
