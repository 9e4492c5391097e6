import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Diff from 'lucide-react-native/icons/diff';
import Receipt from 'lucide-react-native/icons/receipt';
import SquareCheck from 'lucide-react-native/icons/square-check';
import Wrench from 'lucide-react-native/icons/wrench';
import { type ReactNode, useState } from 'react';
import { AddButton } from '../../ui/buttons';
import { Rows } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';

const forms = [
  { route: 'ExpenseForm', icon: Receipt, title: 'Expense', subtitle: 'Fuel, cleaning, insurance and the like' },
  { route: 'TripForm', icon: CalendarPlus, title: 'Private trip', subtitle: 'A rental you arranged yourself' },
  { route: 'TaskForm', icon: SquareCheck, title: 'Task', subtitle: 'Something to get done' },
  { route: 'MaintenanceForm', icon: Wrench, title: 'Maintenance', subtitle: 'An oil change, tyres or a repair' },
  { route: 'AdjustmentForm', icon: Diff, title: 'Adjustment', subtitle: 'A damage payment, or a fine' },
] as const;

export function QuickAdd(): ReactNode {
  const { navigate } = useNavigation();
  const [isOpen, setOpen] = useState(false);

  function open(route: (typeof forms)[number]['route']): void {
    setOpen(false);
    navigate(route, {});
  }

  return (
    <>
      <AddButton label="Add" onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title="Add" onClose={() => setOpen(false)}>
          <Rows>
            {forms.map(({ route, ...row }) => (
              <Row key={route} tone="accent" onPress={() => open(route)} {...row} />
            ))}
          </Rows>
        </Sheet>
      )}
    </>
  );
}
