import { sortBy } from '@fleet/core/collections';
import { type Cents, smallestCoin } from '@fleet/core/money/cents';
import {
  costPerMonth,
  isRunning,
  type RecurringCost,
  recurringCosts,
} from '@fleet/core/recurring-expenses/recurring-costs';
import { useMemo } from 'react';
import { useAccount, useRecords } from '../../data/hooks';

interface RecurringCosts {
  /** The next one due comes first. */
  running: RecurringCost[];
  ended: RecurringCost[];
  perMonth: Cents;
}

/** Those of one car, or of the whole fleet. */
export function useRecurringCosts(vehicleId?: string): RecurringCosts {
  const recurringExpenses = useRecords('recurringExpenses');
  const loans = useRecords('loans');
  const { currency } = useAccount();
  return useMemo(() => {
    const costs = recurringCosts({ recurringExpenses, loans }, vehicleId);
    return {
      running: sortBy(costs.filter(isRunning), ({ record }) => record.nextDate + record.id),
      ended: costs.filter((cost) => !isRunning(cost)),
      perMonth: costPerMonth(costs, smallestCoin(currency)),
    };
  }, [recurringExpenses, loans, vehicleId, currency]);
}
