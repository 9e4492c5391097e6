import { type Category, categoryNames, type Expense } from '@fleet/core/expenses/expense';
import type { Cents } from '@fleet/core/money/cents';
import { receiptsBehind } from '@fleet/core/receipts/receipt';
import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Fuel from 'lucide-react-native/icons/fuel';
import Hammer from 'lucide-react-native/icons/hammer';
import Landmark from 'lucide-react-native/icons/landmark';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Percent from 'lucide-react-native/icons/percent';
import Receipt from 'lucide-react-native/icons/receipt';
import Repeat from 'lucide-react-native/icons/repeat';
import Shield from 'lucide-react-native/icons/shield';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Ticket from 'lucide-react-native/icons/ticket';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useRecords } from '../../data/hooks';
import { Money } from '../../ui/figures';
import { dotted, useFormat } from '../../ui/format';
import { type Glyph, Icon } from '../../ui/icon';
import { Inline, Stack } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { WaitingMark } from '../offline/waiting-mark';

export const categoryIcons: Record<Category, Glyph> = {
  fuel: Fuel,
  cleaning: Sparkles,
  insurance: Shield,
  loan: Landmark,
  repair: Hammer,
  maintenance: Wrench,
  registration: FileText,
  tolls: Ticket,
  fees: Percent,
  other: Receipt,
};

interface Props {
  expense: Expense;
  /** Named where a list mixes cars. */
  car?: string;
  /** The part of it that a period holds, and the words for that. */
  amount?: Cents;
  part?: string;
}

export function ExpenseRow({ expense, car, amount = expense.amount, part }: Props): ReactNode {
  const { navigate } = useNavigation();
  const { id, category, startDate, endDate, note, maintenanceId, recurringId, interest } = expense;
  const format = useFormat();
  const hasReceipt = receiptsBehind(useRecords('receipts'), expense).length > 0;
  const details = dotted(interest !== null && `${format.money(interest)} interest`, note);
  const trailing = (
    <>
      <Money amount={amount} />
      {part ? <Text variant="caption">{part}</Text> : null}
      <WaitingMark id={id} />
    </>
  );
  return (
    <Row
      icon={categoryIcons[category]}
      title={categoryNames[category]}
      subtitle={car}
      trailing={trailing}
      onPress={() =>
        maintenanceId ? navigate('MaintenanceForm', { id: maintenanceId }) : navigate('ExpenseForm', { id })
      }
    >
      <Inline gap={5} wrap>
        <Text variant="caption">{format.period({ from: startDate, to: endDate })}</Text>
        {recurringId && <Mark glyph={Repeat} label="Repeats" />}
        {hasReceipt && <Mark glyph={Paperclip} label="Has a receipt" />}
      </Inline>
      {details ? (
        <Text variant="caption" numberOfLines={2}>
          {details}
        </Text>
      ) : null}
    </Row>
  );
}

function Mark({ glyph, label }: { glyph: Glyph; label: string }): ReactNode {
  return (
    <Stack role="img" aria-label={label}>
      <Icon glyph={glyph} size={13} />
    </Stack>
  );
}
