import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useFormat } from '../../ui/format';
import { Row } from '../../ui/row';
import { useRecurringCosts } from './use-recurring-costs';

/** Opens the recurring costs of one car, or of the whole fleet. */
export function RecurringCostsRow({ vehicleId }: { vehicleId?: string }): ReactNode {
  const { navigate } = useNavigation();
  const format = useFormat();
  const { running, perMonth } = useRecurringCosts(vehicleId);
  return (
    <Row
      chevron
      icon={Repeat}
      title="Recurring costs"
      subtitle={running.length > 0 ? `${format.money(perMonth)} a month` : 'Insurance, parking and loans'}
      onPress={() => navigate('RecurringCosts', { vehicleId })}
    />
  );
}
