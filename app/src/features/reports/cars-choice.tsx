import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { type ReactNode, useState } from 'react';
import { Button, TextButton } from '../../ui/buttons';
import { useFormat } from '../../ui/format';
import { Icon } from '../../ui/icon';
import { Stack } from '../../ui/layout';
import { List } from '../../ui/list';
import { Row } from '../../ui/row';
import { matcherFor, SearchBox } from '../../ui/search';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { size } from '../../ui/theme';
import { useCarOptions } from '../vehicles/car-options';
import { type Choice, ChoiceChip, type OpenChoice } from './choice-chip';
import { useCarsName } from './scope-names';

export function CarsChoice(choice: Choice<string[]>): ReactNode {
  return <ChoiceChip label={useCarsName(choice.value)} sheet={CarOptions} {...choice} />;
}

function CarOptions({ value, onChange, onClose }: OpenChoice<string[]>): ReactNode {
  const { count } = useFormat();
  const [ticked, setTicked] = useState(value);
  const [query, setQuery] = useState('');
  const matches = matcherFor(query);
  const cars = useCarOptions().filter(({ label, detail }) => matches(label, detail));
  const toggleCar = (id: string): void =>
    setTicked((ids) => (ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id]));
  const found = cars.map((car) => car.value);
  const others = ticked.filter((id) => !found.includes(id));
  const ofSearch = {
    title: `${count(found.length, 'car')} found`,
    action: found.every((id) => ticked.includes(id)) ? (
      <TextButton label="Untick all" onPress={() => setTicked(others)} />
    ) : (
      <TextButton label="Tick all" onPress={() => setTicked([...others, ...found])} />
    ),
  };

  function choose(vehicleIds: string[]): void {
    onClose();
    onChange(vehicleIds);
  }

  return (
    <Sheet tall title="Cars" onClose={onClose}>
      <SearchBox label="Search" value={query} onChange={setQuery} />
      <List
        sections={[
          { items: cars.map((car) => ({ ...car, isTicked: ticked.includes(car.value) })), ...(query && ofSearch) },
        ]}
        inSight={10}
        keyOf={(car) => car.value}
        renderItem={({ value: id, label, detail, isTicked }) => (
          <Row
            role="checkbox"
            aria-checked={isTicked}
            title={label}
            subtitle={detail}
            trailing={isTicked ? <Icon glyph={SquareCheck} color="accent" /> : <Icon glyph={Square} />}
            onPress={() => toggleCar(id)}
          />
        )}
        empty={
          <Text color="muted" align="center">
            No car matches.
          </Text>
        }
      />
      <Stack gap={0} style={{ paddingBottom: size.margin }}>
        {ticked.length > 0 && <TextButton label="All cars instead" onPress={() => choose([])} />}
        <Button
          label={ticked.length > 0 ? `Use ${count(ticked.length, 'car')}` : 'Use all cars'}
          onPress={() => choose(ticked)}
        />
      </Stack>
    </Sheet>
  );
}
