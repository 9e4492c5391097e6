import { type Cost, importedAmong, replacedBy } from '@fleet/core/expenses/count-once';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useRecords } from '../../data/hooks';
import { dotted, useFormat } from '../../ui/format';
import { Notice } from '../../ui/notice';

interface Props {
  /** What the form adds as it stands, and what its record added before this edit. */
  costs: Cost[];
  before?: Cost[];
}

/** Says which of a statement's expenses a form's record replaces. */
export function AlreadyImported({ costs, before = [] }: Props): ReactNode {
  const format = useFormat();
  const expenses = useRecords('expenses');
  const doubles = costs[0]?.amount ? [...replacedBy(costs, before, importedAmong(expenses)).values()] : [];
  const [first] = doubles;
  if (!first) return null;
  return (
    <Notice tone="info" icon={Info}>
      This replaces {format.count(doubles.length, 'imported expense')} (
      {dotted(first.note, format.day(first.startDate))}
      ), so the cost counts once. Receipts are kept.
    </Notice>
  );
}
