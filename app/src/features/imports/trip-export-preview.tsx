import type { TripExportReport } from '@fleet/core/imports/upload';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { Figure } from '../../ui/figures';
import { useFormat } from '../../ui/format';
import { Card, Inline } from '../../ui/layout';
import { Row } from '../../ui/row';
import { FileCars } from './file-cars';
import type { PreviewProps } from './file-view';
import { PaidBefore } from './paid-before';
import { Problems } from './problems';

export function TripExportPreview({ report, upload }: PreviewProps<TripExportReport>): ReactNode {
  const format = useFormat();
  const month = (day: string): string => format.date(day, { month: 'short', year: 'numeric' });
  const isWhole = !report.problems.some(({ unreadable }) => unreadable);
  return (
    <>
      <Card gap={8}>
        <Row
          icon={FileSpreadsheet}
          tone="accent"
          title="Trip earnings export"
          subtitle={`${month(report.period.from)} – ${month(report.period.to)}`}
        />
        <Figure
          variant="hero"
          label={isWhole ? 'Total earnings, the same as in your file' : 'Total of the rows that can be read'}
          value={report.total}
        />
        <Inline spread wrap>
          <Figure label="New trips" value={format.number(report.created)} />
          <Figure label="Changed" value={format.number(report.updated)} />
          <Figure label="Already here" value={format.number(report.unchanged)} />
        </Inline>
      </Card>
      <FileCars cars={report.cars.map((car) => ({ ...car, rows: car.trips }))} noun="trip" upload={upload} />
      <PaidBefore proposed={report.paidBefore} upload={upload} />
      <Problems problems={report.problems.filter(({ unreadable }) => !unreadable)} />
    </>
  );
}
