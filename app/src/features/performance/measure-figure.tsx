import type { Period } from '@fleet/core/time/days';
import type { Vehicle } from '@fleet/core/vehicles/vehicle';
import { type ReactNode, useState } from 'react';
import { Figure } from '../../ui/figures';
import { Card } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { type MeasureName, measures, useSetting } from './measures';

interface Props {
  name: MeasureName;
  car: Vehicle;
  period: Period;
  /** Names the period, where the figures around it cover another. */
  over?: string;
}

/** A figure that explains its sum when tapped. */
export function MeasureFigure({ name, car, period, over }: Props): ReactNode {
  const setting = useSetting();
  const [isOpen, setOpen] = useState(false);
  const label = measures[name].label(setting.account) + (over ? `, ${over}` : '');
  const { text, sentence, score } = measures[name].of(car, period, setting);
  return (
    <>
      <Figure label={label} value={text} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <Card gap={4}>
            {score !== undefined && <Text variant="hero">{text}</Text>}
            <Text color="muted">{sentence}</Text>
          </Card>
        </Sheet>
      )}
    </>
  );
}
