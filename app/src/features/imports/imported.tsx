import type { FileCar } from '@fleet/core/imports/upload';
import { type Day, monthOf } from '@fleet/core/time/days';
import { listed } from '@fleet/core/wording';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useToday } from '../../data/hooks';
import { useUiState } from '../../shell/ui-state';
import { Button } from '../../ui/buttons';
import type { Format } from '../../ui/format';
import { EmptyState } from '../../ui/notice';

interface ImportedProps {
  report: { created: number; updated: number; refunded?: number };
  text: string;
  /** Where to go next. */
  children: ReactNode;
}

export function Imported({ report, text, children }: ImportedProps): ReactNode {
  const title = report.created + report.updated > 0 || report.refunded ? 'Imported' : 'Already up to date';
  return (
    <EmptyState icon={CircleCheck} title={title} text={text}>
      {children}
    </EmptyState>
  );
}

const CARS_NAMED = 6;

/** The sentence that names the cars that a file added, if it added any. */
export function carsAdded(cars: Pick<FileCar, 'choice' | 'name' | 'plate'>[], format: Format): string | undefined {
  const names = cars
    .filter(({ choice }) => choice === 'add')
    .map(({ name, plate }) => [name, plate && `(${plate})`].join(' ').trim());
  if (names.length === 0) return undefined;
  const rest = names.length > CARS_NAMED ? [`${format.number(names.length - CARS_NAMED)} more`] : [];
  return `${format.count(names.length, 'car')} added: ${listed([...names.slice(0, CARS_NAMED), ...rest])}.`;
}

/** Opens Finances on the last month that a file covers. */
export function SeeProfitButton({ lastDay }: { lastDay: Day }): ReactNode {
  const { navigate } = useNavigation();
  const today = useToday();
  const [, setMonth] = useUiState('financesMonth');

  function showFinances(): void {
    setMonth(lastDay < today ? monthOf(lastDay) : undefined);
    navigate('Tabs', { screen: 'Finances' }, { pop: true });
  }

  return <Button label="See profit per car" onPress={showFinances} />;
}
