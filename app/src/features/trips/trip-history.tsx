import { type HistoryStep, tripHistory } from '@fleet/core/imports/history';
import type { Channel } from '@fleet/core/imports/trip-event';
import type { Trip } from '@fleet/core/trips/trip';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useAccountData, useOnline } from '../../data/hooks';
import { TextButton } from '../../ui/buttons';
import { Money } from '../../ui/figures';
import { useFormat } from '../../ui/format';
import { Rows, SectionTitle } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';

const changes: Record<HistoryStep['change'], string> = { booked: 'Booked', changed: 'Changed', cancelled: 'Cancelled' };
const sources: Record<Channel, string> = { mail: 'Mail of', export: 'Export of', ledger: 'Ledger of', api: 'Reported' };

/** A trip's events stay on the server, so this one part of the screen fills in after the rest. */
export function TripHistory({ trip }: { trip: Trip }): ReactNode {
  const { send, queries } = useAccountData();
  const format = useFormat();
  const online = useOnline();
  const { data, isError, refetch } = useQuery(
    {
      queryKey: ['trip history', trip.id, trip.updatedAt],
      queryFn: async () => tripHistory.parse((await send({ method: 'GET', path: `/trips/${trip.id}/history` })).json),
      placeholderData: keepPreviousData,
      enabled: online,
    },
    queries,
  );
  const steps = data?.steps.map((step, at) => ({ ...step, key: `step ${at}` })) ?? [];
  const payments = trip.payments.map((payment, at) => ({ ...payment, key: `payment ${at}` }));
  return (
    <>
      <SectionTitle title="History" action={online && isError && <TextButton label="Try again" onPress={refetch} />} />
      {!data && (
        <Text color="muted">
          {online && !isError ? 'Fetching its changes…' : 'Its changes show once there is a connection.'}
        </Text>
      )}
      <Rows>
        {steps.map(({ key, change, date, via, pickupLocal, returnLocal, earnings }) => (
          <Row
            key={key}
            title={changes[change]}
            subtitle={`${sources[via]} ${format.day(date)}`}
            trailing={<Money amount={earnings} />}
          >
            <Text variant="caption">{`${format.dayAndTime(pickupLocal)} → ${format.dayAndTime(returnLocal)}`}</Text>
          </Row>
        ))}
        {payments.map(({ key, date, amount }) => (
          <Row
            key={key}
            title={amount < 0 ? 'Taken back' : 'Paid'}
            subtitle={format.day(date)}
            trailing={<Money amount={amount} />}
          />
        ))}
      </Rows>
    </>
  );
}
