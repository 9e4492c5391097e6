import type { Adjustment } from '@fleet/core/adjustments/adjustment';
import { sortBy } from '@fleet/core/collections';
import type { SettledLine, Settlement } from '@fleet/core/payouts/settlements';
import type { Trip } from '@fleet/core/trips/trip';
import { useNavigation } from '@react-navigation/native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../shell/routes';
import { Figure, Money } from '../../ui/figures';
import { useFormat } from '../../ui/format';
import { GoneScreen } from '../../ui/gone-screen';
import { Card, Divider, Inline } from '../../ui/layout';
import { List } from '../../ui/list';
import { Notice } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { TripAmountRow } from './trip-amount-row';
import { useSettlements } from './use-settlements';

export function PayoutScreen({ route }: ScreenProps<'Payout'>): ReactNode {
  const settlement = useSettlements().find(({ payout }) => payout.id === route.params.id);
  if (!settlement) return <GoneScreen kind="payouts" />;
  const items = [...sortBy(settlement.trips, ({ record }) => record.returnLocal), ...settlement.others];
  return (
    <Screen fixed title="Payout">
      <List
        sections={[{ title: 'What it paid for', items }]}
        inSight={8}
        keyOf={({ record }) => record.id}
        renderItem={(line) => <LineRow {...line} />}
        header={<Summary {...settlement} />}
        empty={
          <Text color="muted" align="center">
            None of your trips belongs to this payout.
          </Text>
        }
      />
    </Screen>
  );
}

function Summary({ payout, explained, difference }: Settlement): ReactNode {
  const { navigate } = useNavigation();
  const label = `From ${payout.platformName} on ${useFormat().day(payout.date)}`;
  return (
    <>
      <Card>
        <Figure variant="hero" label={label} value={payout.amount} />
        <Divider />
        <Inline gap={32} wrap>
          <Figure label="Its trips earn" value={explained} />
          <Figure label="Difference" value={difference} />
        </Inline>
        {difference !== 0 && (
          <Text variant="caption">
            Tolls and part payments usually make the difference, which is not counted as income. If a trip below was not
            paid, open it and mark it unpaid.
          </Text>
        )}
      </Card>
      {difference !== 0 && !payout.inLedger && (
        <Notice tone="warning" icon={FileSpreadsheet} onPress={() => navigate('Import')}>
          Import the ledger to match every cent
        </Notice>
      )}
    </>
  );
}

function LineRow({ record, amount }: SettledLine<Trip | Adjustment>): ReactNode {
  const format = useFormat();
  if ('pickupAt' in record) return <TripAmountRow trip={record} amount={amount} />;
  return <Row title={record.note} subtitle={format.day(record.date)} trailing={<Money amount={amount} />} />;
}
