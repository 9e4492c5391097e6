import type { TripExportReport } from '@fleet/core/imports/upload';
import type { ReactNode } from 'react';
import { useFormat } from '../../ui/format';
import { Imported, SeeProfitButton } from './imported';

const CARS_NAMED = 5;

export function TripExportResult({ report }: { report: TripExportReport }): ReactNode {
  const format = useFormat();
  const { created, updated, unchanged, total, cars, period } = report;
  const added = cars.filter(({ choice }) => choice === 'add').map(({ name, plate }) => name ?? plate);
  const names = added.slice(0, CARS_NAMED).join(', ') + (added.length > CARS_NAMED ? ' and more' : '');
  const lines = [
    `${format.count(created, 'new trip')}, ${format.number(updated)} changed, ${format.number(unchanged)} already here.`,
    `Together they earn ${format.money(total)}.`,
    ...(added.length > 0 ? [`${format.count(added.length, 'car')} added: ${names}.`] : []),
  ];
  return (
    <Imported report={report} text={lines.join('\n')}>
      <SeeProfitButton lastDay={period.to} />
    </Imported>
  );
}
