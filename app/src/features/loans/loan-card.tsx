import { type Standing, standingOn } from '@fleet/core/loans/amortization';
import type { Loan } from '@fleet/core/loans/loan';
import { smallestCoin } from '@fleet/core/money/cents';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { useAccount, useRecords, useToday } from '../../data/hooks';
import { Button } from '../../ui/buttons';
import { Figure, Meter } from '../../ui/figures';
import { dotted, useFormat } from '../../ui/format';
import { Card, Inline } from '../../ui/layout';
import { Text } from '../../ui/text';
import { WaitingMarkLine } from '../offline/waiting-mark';

export function useStanding(loan: Loan): Standing {
  const today = useToday();
  const { currency } = useAccount();
  return useMemo(() => standingOn(today, loan, smallestCoin(currency)), [today, loan, currency]);
}

/** What is still owed. With `onOpen` it is one card among others; without, it leads its screen. */
export function LoanCard({ loan, onOpen }: { loan: Loan; onOpen?(): void }): ReactNode {
  const format = useFormat();
  const { owed, repaid, toCome, paidOffOn } = useStanding(loan);
  if (onOpen && owed === 0) return null;
  return (
    <Card>
      <Inline spread wrap>
        <Figure variant={onOpen ? 'figure' : 'hero'} label="Still owed" value={owed} />
        {onOpen && <Button small kind="secondary" label="View loan" onPress={onOpen} />}
      </Inline>
      <Meter height={6} parts={[{ color: 'accent', value: repaid }]} outOf={loan.principal} />
      <Text variant="caption">
        {dotted(
          `${format.money(repaid)} of ${format.money(loan.principal)} repaid`,
          toCome.length > 0 && `${format.count(toCome.length, 'payment')} left`,
        )}
      </Text>
      {paidOffOn && <Text variant="strong">Paid off on {format.day(paidOffOn)}</Text>}
      <WaitingMarkLine id={loan.id} />
    </Card>
  );
}

/** A card for each loan that a car still owes on. */
export function CarLoans({ vehicleId }: { vehicleId: string }): ReactNode {
  const { navigate } = useNavigation();
  return useRecords('loans')
    .values()
    .filter((loan) => loan.vehicleId === vehicleId)
    .map((loan) => <LoanCard key={loan.id} loan={loan} onOpen={() => navigate('Loan', { id: loan.id })} />);
}
