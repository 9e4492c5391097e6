import type { TripExportReport } from '@fleet/core/imports/upload';
import type { ReactNode } from 'react';
import { useFormat } from '../../ui/format';
import { carsAdded, Imported, SeeProfitButton } from './imported';

export function TripExportResult({ report }: { report: TripExportReport }): ReactNode {
  const format = useFormat();
  const { created, updated, unchanged, total, cars, period } = report;
  const lines = [
    `${format.count(created, 'new trip')}, ${format.number(updated)} changed, ${format.number(unchanged)} already here.`,
    `Together they earn ${format.money(total)}.`,
    carsAdded(cars, format),
  ];
  return (
    <Imported report={report} text={lines.filter(Boolean).join('\n')}>
      <SeeProfitButton lastDay={period.to} />
    </Imported>
  );
}
