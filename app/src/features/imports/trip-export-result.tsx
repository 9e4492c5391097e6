import type { TripExportReport } from '@fleet/core/imports/upload';
import type { ReactNode } from 'react';
import { useFormat } from '../../ui/format';
import type { ResultProps } from './file-view';
import { carsAdded, Imported, SeeProfitButton } from './imported';
import { NextSteps } from './next-steps';

export function TripExportResult({ report, onPickAnother }: ResultProps<TripExportReport>): ReactNode {
  const format = useFormat();
  const { created, updated, unchanged, total, cars, period } = report;
  const lines = [
    `${format.count(created, 'new trip')}, ${format.number(updated)} changed, ${format.number(unchanged)} already here.`,
    `Together they earn ${format.money(total)}.`,
    carsAdded(cars, format),
  ];
  return (
    <>
      <Imported report={report} text={lines.filter(Boolean).join('\n')}>
        <SeeProfitButton lastDay={period.to} />
      </Imported>
      <NextSteps onPickFile={onPickAnother} />
    </>
  );
}
