import type { TotalQuery } from '@fleet/core/reports/entries-behind';
import type { ReportScope } from '@fleet/core/reports/scope';
import type { ReactNode } from 'react';
import { TaxSummaryScreen } from '../features/reports/tax-summary-screen';

export type ReportsRoutes = { Shares: TotalQuery; TaxSummary: Omit<ReportScope, 'period'> & { year: number } };

export const reportsScreens = { TaxSummary: TaxSummaryScreen };

export function ReportsMoreRows(): ReactNode {
  return null;
}
