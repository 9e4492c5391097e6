import { z } from 'zod';
import { ledgerReport } from '../payouts/ledger-report';
import { statementReport } from '../statements/report';
import { tripExportReport } from './upload';

/** The reply of `POST /uploads`, for each kind of file. */
export const uploadReport = z.discriminatedUnion('kind', [tripExportReport, ledgerReport, statementReport]);
export type UploadReport = z.output<typeof uploadReport>;
