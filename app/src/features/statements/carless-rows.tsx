import { asImported, canBeAdded } from '@fleet/core/statements/choices';
import type { StatementKind } from '@fleet/core/statements/layout';
import type { StatementRow } from '@fleet/core/statements/report';
import { earlierOf, laterOf } from '@fleet/core/time/days';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { type Format, useFormat } from '../../ui/format';
import { Notice } from '../../ui/notice';
import type { Upload } from '../imports/use-upload';
import { rowNouns } from './statement-words';

function carlessAmong(rows: StatementRow[], kind: StatementKind): StatementRow[] {
  return kind === 'trip_sheet' ? [] : rows.filter((row) => row.ticked && canBeAdded(row) && !row.vehicleId);
}

function warningOf({ length }: StatementRow[], kind: StatementKind, format: Format): string {
  const noun = rowNouns[kind];
  const consequence = kind === 'toll_statement' ? 'cannot be claimed from a guest' : 'will be in no car’s profit';
  return `${format.count(length, `${noun} is`, `${noun}s are`)} Fleet-wide, and ${consequence}.`;
}

/** In the preview: what would be added with no car. */
export function CarlessRows({ rows, kind }: { rows: StatementRow[]; kind: StatementKind }): ReactNode {
  const format = useFormat();
  const carless = carlessAmong(rows, kind);
  if (carless.length === 0) return null;
  const remedy = kind === 'toll_statement' ? 'Choose their cars below.' : 'Tap a row to choose its car.';
  return <Notice tone="warning">{`${warningOf(carless, kind, format)} ${remedy}`}</Notice>;
}

/** In the result: what was added with no car, leading to where it can be given one. */
export function CarlessResult({ upload }: { upload: Upload }): ReactNode {
  const { navigate } = useNavigation();
  const format = useFormat();
  // Only the preview lists the rows.
  const report = upload.preview.data;
  if (!report || !('layout' in report)) return null;
  const carless = carlessAmong(asImported(report.rows, upload.rowChoices), report.kind);
  if (carless.length === 0) return null;

  function listThem(): void {
    const days = carless.flatMap(({ date, endDate }) => [date, endDate]);
    const period = { from: days.reduce(earlierOf), to: days.reduce(laterOf) };
    navigate('Shares', { period, vehicleId: null, only: 'expenses' });
  }

  const hasTags = report.kind === 'toll_statement' && report.cars.some(({ choice }) => choice === 'unassigned');
  return (
    <Notice tone="warning" onPress={hasTags ? upload.reopen : listThem}>
      {`${warningOf(carless, report.kind, format)} Choose cars`}
    </Notice>
  );
}
