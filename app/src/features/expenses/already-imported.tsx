import { isSame } from '@fleet/core/collections';
import { type Cost, importedAmong, replacedBy } from '@fleet/core/expenses/count-once';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { type Control, Controller, type FieldPath } from 'react-hook-form';
import { useRecords } from '../../data/hooks';
import { SwitchRow } from '../../ui/form/choice-fields';
import { dotted, endSentence, useFormat } from '../../ui/format';
import { Rows } from '../../ui/layout';
import { Row } from '../../ui/row';

interface Props<Values extends { replacesImported: boolean }> {
  control: Control<Values>;
  /** What the form adds as it stands, and what its record added before this edit. */
  costs: Cost[];
  before?: Cost[];
}

/** Says which of a statement's expenses a form's record replaces, and lets the host keep both. */
export function AlreadyImported<Values extends { replacesImported: boolean }>({
  control,
  costs,
  before = [],
}: Props<Values>): ReactNode {
  const format = useFormat();
  const expenses = useRecords('expenses');
  // A form that has only just opened has nothing to look up.
  const isChanged = costs[0]?.amount && !isSame(costs, before);
  const [first, ...more] = isChanged ? replacedBy(costs, before, importedAmong(expenses)).values() : [];
  if (!first) return null;
  const named = endSentence(
    `${dotted(first.note, format.day(first.startDate))}${more.length > 0 ? `, and ${more.length} more` : ''}`,
  );
  return (
    <Controller
      control={control}
      name={'replacesImported' as FieldPath<Values>}
      render={({ field: { value, onChange } }) => (
        <Rows>
          <Row
            icon={FileSpreadsheet}
            tone={value ? 'info' : 'warning'}
            title="Already imported"
            subtitle={`${named} ${value ? 'Saving replaces what was imported, and keeps its receipts.' : 'Both will count.'}`}
          />
          <SwitchRow label="Count it once" value={Boolean(value)} onChange={onChange} />
        </Rows>
      )}
    />
  );
}
