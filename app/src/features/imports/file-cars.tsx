import { sortBy } from '@fleet/core/collections';
import type { CarChoice, FileCar } from '@fleet/core/imports/upload';
import Inbox from 'lucide-react-native/icons/inbox';
import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useRecord } from '../../data/hooks';
import { TextButton } from '../../ui/buttons';
import { dotted, useFormat } from '../../ui/format';
import { Rows, SectionTitle } from '../../ui/layout';
import { OptionSheet } from '../../ui/pickers/option-sheet';
import { Row } from '../../ui/row';
import { useShortened } from '../../ui/use-shortened';
import { useCarOptions } from '../vehicles/car-options';
import type { Upload } from './use-upload';

interface Props {
  cars: FileCar[];
  /** What one of the file's rows is. */
  noun: string;
  /** False where the file says too little to make a car of. */
  canAdd?: boolean;
  upload: Upload;
}

/** The cars that a file names, with those that need the host first. */
export function FileCars({ cars, noun, canAdd = true, upload: { choices, choose } }: Props): ReactNode {
  const fleet = useCarOptions();
  const [changing, setChanging] = useState<FileCar>();
  const inOrder = sortBy(cars, ({ choice }) => (choice === 'unassigned' ? 0 : choice === 'add' ? 1 : 2));
  const { shown, more } = useShortened(inOrder, 8, 'car');
  if (cars.length === 0) return null;
  return (
    <>
      <SectionTitle title="Cars in this file" />
      <Rows>
        {shown.map((car) => (
          <FileCarRow key={car.key} car={car} noun={noun} onChange={() => setChanging(car)} />
        ))}
        {more}
      </Rows>
      {changing && (
        <OptionSheet<CarChoice>
          title={dotted(changing.name ?? 'No car named', changing.plate)}
          options={[
            ...(canAdd && changing.key ? [{ value: 'add', label: 'Add as a new car' }] : []),
            ...fleet,
            { value: 'unassigned', label: 'Decide later' },
          ]}
          value={changing.choice}
          onChange={(choice) => choose({ cars: { ...choices.cars, [changing.key]: choice } })}
          onClose={() => setChanging(undefined)}
        />
      )}
    </>
  );
}

function FileCarRow({ car, noun, onChange }: { car: FileCar; noun: string; onChange(): void }): ReactNode {
  const format = useFormat();
  const own = useRecord('vehicles', car.choice);
  const looks = {
    add: { icon: Plus, tone: 'info', fate: 'will be added' },
    unassigned: { icon: Inbox, tone: 'warning', fate: 'which car is it?' },
    linked: { icon: Link, tone: 'accent', fate: `is your ${own?.name ?? 'car'}` },
  } as const;
  const { fate, ...look } = looks[car.choice === 'add' || car.choice === 'unassigned' ? car.choice : 'linked'];
  const title = car.name ?? 'No car named';
  return (
    <Row
      {...look}
      title={title}
      subtitle={`${dotted(car.plate, fate)}\n${dotted(format.count(car.rows, noun), format.money(car.total))}`}
      trailing={<TextButton label="Change" hint={car.plate ?? title} onPress={onChange} />}
    />
  );
}
