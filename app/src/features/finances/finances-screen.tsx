import type { ReactNode } from 'react';
import { TabScreen } from '../../ui/screen';
import { ByCar } from './by-car';

export function FinancesScreen(): ReactNode {
  return (
    <TabScreen fixed title="Finances">
      <ByCar />
    </TabScreen>
  );
}
