import { type Category, categoryNames } from '@fleet/core/expenses/expense';
import type { RowChoice, StatementRow } from '@fleet/core/statements/report';
import Car from 'lucide-react-native/icons/car';
import Tag from 'lucide-react-native/icons/tag';
import { type ReactNode, useState } from 'react';
import { Button, Chip } from '../../ui/buttons';
import { optionsOf, PickerRow, SwitchRow } from '../../ui/form/choice-fields';
import { useFormat } from '../../ui/format';
import { Inline, Rows } from '../../ui/layout';
import { type Option, OptionSheet } from '../../ui/pickers/option-sheet';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useCarOptions } from '../vehicles/car-options';

interface Props {
  rows: StatementRow[];
  onChoose(rows: StatementRow[], choice: Partial<RowChoice>): void;
}

const categoryOptions = optionsOf(categoryNames);
const useCarsOrFleet = (): Option<string | null>[] => [{ value: null, label: 'Fleet-wide' }, ...useCarOptions()];

/** Sets the category or the car of many rows at once. */
export function BulkChoices({ rows, onChoose, hasCategories }: Props & { hasCategories: boolean }): ReactNode {
  const cars = useCarsOrFleet();
  const count = useFormat().count(rows.length, 'ticked row');
  const [picking, setPicking] = useState<'Category' | 'Car'>();
  if (rows.length === 0) return null;
  const sheet = { title: `${picking} for ${count}`, value: undefined, onClose: () => setPicking(undefined) };
  return (
    <Inline spread wrap>
      <Text variant="caption">For {count}</Text>
      <Inline>
        {hasCategories && <Chip icon={Tag} label="Category" onPress={() => setPicking('Category')} />}
        <Chip icon={Car} label="Car" onPress={() => setPicking('Car')} />
      </Inline>
      {picking === 'Category' && (
        <OptionSheet<Category | undefined>
          {...sheet}
          options={categoryOptions}
          onChange={(category) => onChoose(rows, { category })}
        />
      )}
      {picking === 'Car' && (
        <OptionSheet<string | null | undefined>
          {...sheet}
          options={cars}
          onChange={(vehicleId) => onChoose(rows, { vehicleId })}
        />
      )}
    </Inline>
  );
}

/** One row's category and car, which the merchant's other new rows can share. */
export function RowChoiceSheet({
  row,
  rows,
  onChoose,
  onClose,
}: Props & { row: StatementRow; onClose(): void }): ReactNode {
  const cars = useCarsOrFleet();
  const format = useFormat();
  const [changed, setChanged] = useState<Partial<RowChoice>>({});
  const [isForAll, setForAll] = useState(true);
  const { category, vehicleId } = { ...row, ...changed };
  const others = rows.filter(
    (each) => each.merchant && each.merchant === row.merchant && each.standing === 'new' && each.row !== row.row,
  );

  function finish(choice: Partial<RowChoice>): void {
    onChoose(isForAll ? [row, ...others] : [row], choice);
    onClose();
  }

  return (
    <Sheet title={row.description || `Row ${row.row}`} onClose={onClose}>
      <Rows>
        <PickerRow
          label="Category"
          options={categoryOptions}
          value={category}
          onChange={(value) => setChanged({ ...changed, category: value })}
        />
        <PickerRow
          label="Car"
          options={cars}
          value={vehicleId}
          onChange={(value) => setChanged({ ...changed, vehicleId: value })}
        />
        {others.length > 0 && (
          <SwitchRow
            label={`Also ${format.count(others.length, 'other row')} of this merchant`}
            value={isForAll}
            onChange={setForAll}
          />
        )}
      </Rows>
      <Button label="Business expense" onPress={() => finish({ ...changed, ticked: true })} />
      <Button kind="neutral" label="Leave out" onPress={() => finish({ ticked: false })} />
    </Sheet>
  );
}
