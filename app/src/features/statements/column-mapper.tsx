import { NAME_LIMIT } from '@fleet/core/records/fields';
import {
  type Role,
  roleNames,
  rolesOf,
  type StatementKind,
  statementNames,
  withColumn,
} from '@fleet/core/statements/layout';
import type { StatementReport } from '@fleet/core/statements/report';
import type { ReactNode } from 'react';
import { Button } from '../../ui/buttons';
import { optionsOf, PickerRow } from '../../ui/form/choice-fields';
import { Rows } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import type { Upload } from '../imports/use-upload';

export const spendingNames = { negative: 'Negative amounts', positive: 'Positive amounts' };
const dateOrders = optionsOf({ 'month-first': 'Month first', 'day-first': 'Day first' });
const usualPlatforms = ['Getaround', 'Outdoorsy', 'Turo'];

interface Props {
  report: StatementReport;
  upload: Upload;
  onClose(): void;
}

/** Lets the host say what the file is, and which column holds what. */
export function ColumnMapper({ report, upload: { choices, choose, chooseRows, preview }, onClose }: Props): ReactNode {
  // The report lags behind a choice until the server has read the file again.
  const layout = { ...report.layout, ...choices.layout };
  const { kind, platformName } = layout;
  const columns = report.header.map(({ title, example }, value) => ({ value, label: title, detail: example }));
  const platforms = [...new Set([...usualPlatforms, platformName, null])];

  function changeKind(chosen: StatementKind): void {
    if (chosen === kind) return;
    choose({ layout: { kind: chosen } });
    chooseRows({});
  }

  function changeColumn(role: Role, index: number | undefined): void {
    const { columns } = withColumn(layout, role, index);
    const { spending } = choices.layout ?? report.layout;
    // `spending` describes the amount columns. When they change it is omitted, so the server guesses it again.
    const hasSameAmounts = columns.amount === layout.columns.amount && columns.moneyIn === layout.columns.moneyIn;
    choose({ layout: { kind, platformName, columns, ...(hasSameAmounts && spending && { spending }) } });
  }

  return (
    <Sheet title="Columns" onClose={onClose}>
      <Rows>
        <PickerRow label="This file is" options={optionsOf(statementNames)} value={kind} onChange={changeKind} />
        {kind === 'trip_sheet' ? (
          <PickerRow<string | null>
            label="Booked through"
            options={platforms.map((value) => ({ value, label: value ?? 'No platform' }))}
            extra={(typed, use) =>
              typed !== '' && (
                <Button kind="secondary" label={`Use “${typed}”`} onPress={() => use(typed.slice(0, NAME_LIMIT))} />
              )
            }
            value={platformName}
            onChange={(name) => choose({ layout: { ...layout, platformName: name } })}
          />
        ) : (
          <PickerRow
            label="Spending"
            options={optionsOf(spendingNames)}
            value={layout.spending}
            onChange={(spending) => choose({ layout: { ...layout, spending } })}
          />
        )}
        {choices.dateOrder && (
          <PickerRow
            label="Order of dates"
            options={dateOrders}
            value={choices.dateOrder}
            onChange={(dateOrder) => choose({ dateOrder })}
          />
        )}
      </Rows>
      <Rows>
        {rolesOf(kind).map((role) => (
          <PickerRow<number | undefined>
            key={role}
            label={roleNames[kind][role] ?? role}
            options={[...columns, { value: undefined, label: 'None' }]}
            value={layout.columns[role]}
            onChange={(position) => changeColumn(role, position)}
          />
        ))}
      </Rows>
      <Text variant="caption">The next file with these columns is read the same way.</Text>
      <Button label="Done" busy={preview.isFetching} onPress={onClose} />
    </Sheet>
  );
}
