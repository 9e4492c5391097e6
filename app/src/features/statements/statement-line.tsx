import { categoryNames } from '@fleet/core/expenses/expense';
import { canBeAdded, canBeTicked } from '@fleet/core/statements/choices';
import type { StatementKind } from '@fleet/core/statements/layout';
import type { StatementRow } from '@fleet/core/statements/report';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { Tappable } from '../../ui/buttons';
import { Money } from '../../ui/figures';
import { dotted, useFormat } from '../../ui/format';
import { Icon } from '../../ui/icon';
import { Inline, Stack } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { useCarName } from '../vehicles/use-car-name';
import { remarkOn } from './statement-words';

interface Props {
  row: StatementRow;
  kind: StatementKind;
  onTick(): void;
  /** Opens the row's category and car. */
  onChange?(): void;
}

export function StatementLine({ row, kind, onTick, onChange }: Props): ReactNode {
  const format = useFormat();
  const noCar = kind === 'trip_sheet' ? 'Unassigned' : 'Fleet-wide';
  const car = useCarName(row.vehicleId) ?? (row.vehicleId ? 'New car' : noCar);
  const title = row.description || `Row ${row.row}`;
  const days = format.period({ from: row.date, to: row.endDate });
  const remark = remarkOn(row, format);
  const signed = row.standing === 'refund' ? -row.amount : row.amount;
  const amount = <Money amount={signed} color={row.ticked ? 'ink' : 'muted'} />;
  if (!canBeTicked(row)) return <Row title={title} subtitle={dotted(days, remark)} trailing={amount} />;

  const isAdded = row.ticked && canBeAdded(row);
  return (
    <Inline gap={0}>
      <Tappable role="checkbox" aria-checked={row.ticked} aria-label={`${title}, ${days}`} onPress={() => onTick()}>
        <Icon glyph={row.ticked ? SquareCheck : Square} color={row.ticked ? 'accent' : 'muted'} size={24} />
      </Tappable>
      <Stack grow>
        <Row
          title={title}
          subtitle={dotted(days, isAdded && !onChange && car)}
          trailing={amount}
          onPress={onChange && canBeAdded(row) ? onChange : onTick}
        >
          {isAdded && onChange && (
            <Inline gap={2}>
              <Text variant="caption" color="accent">
                {dotted(categoryNames[row.category], car)}
              </Text>
              <Icon glyph={ChevronDown} color="accent" size={14} />
            </Inline>
          )}
          {remark && (
            <Text variant="caption" color="warning">
              {remark}
            </Text>
          )}
        </Row>
      </Stack>
    </Inline>
  );
}
