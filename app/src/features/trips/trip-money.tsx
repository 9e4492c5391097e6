import { adjustmentName } from '@fleet/core/adjustments/adjustment';
import { type Trip, tripState } from '@fleet/core/trips/trip';
import { nightsOf, tripSpread } from '@fleet/core/trips/trip-days';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useClient, useEditor, useNow } from '../../data/hooks';
import { Badge } from '../../ui/badge';
import { Button, TextButton } from '../../ui/buttons';
import { Figure, Money } from '../../ui/figures';
import { dotted, useFormat } from '../../ui/format';
import { Card, Divider, Inline, Rows, SectionTitle, Stack } from '../../ui/layout';
import { Row, ValueRow } from '../../ui/row';
import { useAttempt } from '../../ui/toast';
import { SplitNotice } from '../finances/split-notice';
import { WaitingMark, WaitingMarkLine } from '../offline/waiting-mark';
import { PayoutDay } from '../payouts/payout-day';
import { stateBadges } from './trip-names';
import { useTripEarnings } from './use-trip-earnings';

export function TripEarnings({ trip }: { trip: Trip }): ReactNode {
  const format = useFormat();
  const editor = useEditor();
  const attempt = useAttempt();
  const { now } = useClient().device;
  const { id, payoutState, paidAt, paidOn } = trip;
  const isPaid = payoutState === 'paid';

  function togglePaid(): void {
    const marking = editor.update(
      'trips',
      id,
      isPaid ? { payoutState: 'pending' } : { payoutState: 'paid', paidAt: now() },
    );
    void attempt(marking, isPaid ? 'Marked unpaid' : 'Marked paid', () =>
      editor.update('trips', id, { payoutState, paidAt }),
    );
  }

  const label = dotted(
    trip.platformName ? `After ${trip.platformName}’s fee` : 'Earnings',
    !trip.cancelledAt && format.count(nightsOf(trip), 'night'),
  );
  return (
    <Card>
      <Inline spread wrap align="flex-start">
        <Figure variant="hero" label={label} value={useTripEarnings(trip).total} />
        <Stack gap={4} align="flex-end">
          <Badge {...stateBadges[tripState(trip, useNow())]} />
          <WaitingMark id={id} />
        </Stack>
      </Inline>
      <Divider />
      <Inline spread wrap>
        <Figure
          label="Payout"
          dot={isPaid ? 'accent' : 'warning'}
          variant="strong"
          value={paidOn ? `Paid ${format.day(paidOn)}` : isPaid ? 'Paid' : 'Not paid yet'}
        />
        <Button
          small
          kind={isPaid ? 'neutral' : 'secondary'}
          label={isPaid ? 'Mark unpaid' : 'Mark paid'}
          onPress={togglePaid}
        />
      </Inline>
      {paidOn && trip.payments.some(({ date }) => date === paidOn) && <PayoutDay creditedOn={paidOn} />}
    </Card>
  );
}

export function TripBreakdown({ trip }: { trip: Trip }): ReactNode {
  const { navigate } = useNavigation();
  const format = useFormat();
  const { adjustments } = useTripEarnings(trip);
  const ownLines = [
    { label: trip.cancelledAt ? 'Rent, not earned' : 'Rent', amount: trip.grossAmount },
    { label: 'Fee', amount: -trip.platformFee },
  ].filter(({ amount }) => amount !== 0);
  const addAdjustment = (): void =>
    navigate('AdjustmentForm', { defaults: { tripId: trip.id, vehicleId: trip.vehicleId } });
  return (
    <>
      <SectionTitle title="Breakdown" action={<TextButton label="Add adjustment" onPress={addAdjustment} />} />
      <Rows>
        {(trip.breakdown.length > 0 ? trip.breakdown : ownLines).map(({ label, amount }) => (
          <ValueRow key={label} label={label} value={format.money(amount)} />
        ))}
      </Rows>
      <Rows>
        {adjustments.map(({ id, note, date, amount, imported, repaysTolls }) => (
          <Row
            key={id}
            title={note || adjustmentName({ repaysTolls })}
            subtitle={format.day(date)}
            trailing={<Money amount={amount} />}
            chevron={!imported}
            onPress={imported ? undefined : () => navigate('AdjustmentForm', { id })}
          >
            <WaitingMarkLine id={id} />
          </Row>
        ))}
      </Rows>
      <SplitNotice spread={tripSpread(trip)} by="night" />
    </>
  );
}
