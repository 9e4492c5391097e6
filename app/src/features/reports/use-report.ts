import { buildReport, type Report } from '@fleet/core/reports/report';
import type { ReportScope } from '@fleet/core/reports/scope';
import { useMemo } from 'react';
import { useAccount, useBooks, useToday } from '../../data/hooks';

export function useReport({ period: { from, to }, basis, vehicleIds }: ReportScope): Report {
  const books = useBooks();
  const account = useAccount();
  const today = useToday();
  return useMemo(() => {
    const stillThere = vehicleIds.filter((id) => books.vehicles.has(id));
    return buildReport(books, { period: { from, to }, basis, vehicleIds: stillThere }, account, today);
  }, [books, from, to, basis, vehicleIds, account, today]);
}
