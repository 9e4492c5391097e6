import { accounts } from './001-accounts';
import { books } from './002-books';
import { partners } from './003-partners';
import { care } from './004-care';
import { mail } from './005-mail';
import { passwords } from './006-passwords';
import { support } from './007-support';
import { costs } from './008-costs';
import { statements } from './009-statements';
import { spreads } from './010-spreads';
import { quickerImports } from './011-quicker-imports';
import { paidMarks } from './012-paid-marks';
import { repaymentsAndDoubles } from './013-repayments-and-doubles';
import { vehicleLookups } from './014-vehicle-lookups';
import { importedExpenses } from './015-imported-expenses';
import { tollActivity } from './016-toll-activity';

/** Run in the order of their names. A released migration is never edited. */
export const migrations: Record<string, string> = {
  '001-accounts': accounts,
  '002-books': books,
  '003-partners': partners,
  '004-care': care,
  '005-mail': mail,
  '006-passwords': passwords,
  '007-support': support,
  '008-costs': costs,
  '009-statements': statements,
  '010-spreads': spreads,
  '011-quicker-imports': quickerImports,
  '012-paid-marks': paidMarks,
  '013-repayments-and-doubles': repaymentsAndDoubles,
  '014-vehicle-lookups': vehicleLookups,
  '015-imported-expenses': importedExpenses,
  '016-toll-activity': tollActivity,
};
