import type { Account } from '@fleet/core/account/account';
import { memoized } from '@fleet/core/collections';
import type { Books } from '@fleet/core/records/books';
import { buildReport, type Report } from '@fleet/core/reports/report';
import type { ReportScope } from '@fleet/core/reports/scope';
import type { Day } from '@fleet/core/time/days';
import { useAccount, useBooks, useToday } from '../../data/hooks';

/** The scope comes as text, so that screens which describe the same one share its report. */
const sharedReport = memoized((books: Books, scope: string, account: Account, today: Day) =>
  buildReport(books, JSON.parse(scope), account, today),
);

export function useReport({ period: { from, to }, basis, vehicleIds }: ReportScope): Report {
  const books = useBooks();
  const scope: ReportScope = {
    period: { from, to },
    basis,
    vehicleIds: vehicleIds.filter((id) => books.vehicles.has(id)),
  };
  return sharedReport(books, JSON.stringify(scope), useAccount(), useToday());
}
