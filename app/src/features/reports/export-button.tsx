import { printoutCsv } from '@fleet/core/exports/csv';
import type { Printout } from '@fleet/core/exports/printout';
import { type DateStyle, datesInWords, isoDates } from '@fleet/core/exports/written-dates';
import { itemisedPrintout } from '@fleet/core/reports/itemised-printout';
import type { Report } from '@fleet/core/reports/report';
import { exportName } from '@fleet/core/reports/summary-printout';
import FileText from 'lucide-react-native/icons/file-text';
import ListIcon from 'lucide-react-native/icons/list';
import Share from 'lucide-react-native/icons/share';
import Table from 'lucide-react-native/icons/table';
import { type ReactNode, useState } from 'react';
import { useBooks } from '../../data/hooks';
import { Button } from '../../ui/buttons';
import { Rows } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { csvFile, pdfFile } from '../exports/export-files';
import { ExportRow } from '../exports/export-row';
import { ReceiptsExportRow } from '../receipts/receipts-export-row';

interface Props<Shown extends Report> {
  report: Shown;
  /** Starts the name of the summary's file. */
  kind: string;
  summaryOf(report: Shown, dates: DateStyle): Printout;
  small?: boolean;
}

export function ExportButton<Shown extends Report>({ report, kind, summaryOf, small }: Props<Shown>): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const books = useBooks();
  const name = exportName(kind, report);
  return (
    <>
      <Button small={small} icon={Share} label="Export" onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title="Export" onClose={() => setOpen(false)}>
          <Rows>
            <ExportRow
              needsConnection
              icon={FileText}
              title="PDF"
              subtitle="Pages to send or print"
              makeFile={(send) => pdfFile(name, summaryOf(report, datesInWords), send)}
            />
            <ExportRow
              icon={Table}
              title="Summary CSV"
              subtitle="The totals, for a spreadsheet"
              makeFile={() => csvFile(name, printoutCsv(summaryOf(report, isoDates)))}
            />
            <ExportRow
              icon={ListIcon}
              title="Itemised CSV"
              subtitle="Every trip and expense behind them"
              makeFile={() => csvFile(exportName('itemised', report), printoutCsv(itemisedPrintout(report, books)))}
            />
            <ReceiptsExportRow
              fileName={name}
              expenses={report.entries.flatMap(({ kind, record }) => (kind === 'expenses' ? [record] : []))}
            />
          </Rows>
        </Sheet>
      )}
    </>
  );
}
