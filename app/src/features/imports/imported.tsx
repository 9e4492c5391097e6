import { type Day, monthOf } from '@fleet/core/time/days';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useToday } from '../../data/hooks';
import { useUiState } from '../../shell/ui-state';
import { Button } from '../../ui/buttons';
import { EmptyState } from '../../ui/notice';

interface ImportedProps {
  report: { created: number; updated: number };
  text: string;
  /** Where to go next. */
  children: ReactNode;
}

export function Imported({ report, text, children }: ImportedProps): ReactNode {
  const title = report.created + report.updated > 0 ? 'Imported' : 'Already up to date';
  return (
    <EmptyState icon={CircleCheck} title={title} text={text}>
      {children}
    </EmptyState>
  );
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
