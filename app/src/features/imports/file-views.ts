import type { UploadReport } from '@fleet/core/imports/upload-report';
import { ledgerView } from '../payouts/ledger-view';
import { statementView } from '../statements/statement-view';
import type { FileView } from './file-view';
import { TripExportPreview } from './trip-export-preview';
import { TripExportResult } from './trip-export-result';

const fileViews: { [Report in UploadReport as Report['kind']]: FileView<Report> } = {
  trip_export: { noun: 'trip', Preview: TripExportPreview, Result: TripExportResult },
  ledger: ledgerView,
  bank_statement: statementView('bank_statement'),
  toll_statement: statementView('toll_statement'),
  expense_sheet: statementView('expense_sheet'),
  trip_sheet: statementView('trip_sheet'),
};

export const viewOf = ({ kind }: UploadReport): FileView<UploadReport> => fileViews[kind] as FileView<UploadReport>;
