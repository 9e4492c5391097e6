import type { Cents } from '@fleet/core/money/cents';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../ui/badge';
import { Meter, Money } from '../../ui/figures';
import { useFormat } from '../../ui/format';
import { Inline, Stack } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import type { RankedCar } from '../performance/rank-cars';
import { useCarName } from '../vehicles/use-car-name';

interface Props extends RankedCar {
  /** What a full bar stands for. */
  largest: Cents;
  isLosing: boolean;
  onPress(): void;
}

export function CarRow({ car, income, expenses, net, measured, rank, largest, isLosing, onPress }: Props): ReactNode {
  const { money } = useFormat();
  const name = useCarName(car.id) ?? car.name;
  const netWithBars = (
    <>
      <Money amount={net} />
      <Stack gap={3} style={styles.bars}>
        <Meter parts={[{ color: 'accent', value: income }]} outOf={largest} track={false} />
        <Meter parts={[{ color: 'faint', value: expenses }]} outOf={largest} track={false} />
      </Stack>
    </>
  );
  return (
    <Row
      title={rank ? `${rank}. ${name}` : name}
      subtitle={
        measured && measured.score === undefined ? measured.sentence : `${money(income)} in · ${money(expenses)} out`
      }
      trailing={measured ? <Text variant="amount">{measured.text}</Text> : netWithBars}
      onPress={onPress}
    >
      {isLosing && (
        <Inline>
          <Badge label="Lost money 3 months running" tone="danger" icon={TrendingDown} />
        </Inline>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ bars: { width: 88 } });
