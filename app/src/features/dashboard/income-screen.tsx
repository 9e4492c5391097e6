import { sumShares } from '@fleet/core/finances/shares';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../shell/routes';
import { Figure } from '../../ui/figures';
import { Card } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { ShareList } from '../finances/share-list';
import { bucketLooks, useIncomeBuckets } from './income-card';

/** The trips behind one of the Dashboard's three figures. */
export function IncomeScreen({ route }: ScreenProps<'Income'>): ReactNode {
  const { label, color, meaning } = bucketLooks[route.params.bucket];
  const shares = useIncomeBuckets()[route.params.bucket];
  return (
    <Screen fixed title={label}>
      <ShareList shares={shares}>
        <Card gap={4}>
          <Figure variant="hero" label={`${label} this month`} dot={color} value={sumShares(shares)} />
          <Text variant="caption">{meaning}</Text>
        </Card>
      </ShareList>
    </Screen>
  );
}
