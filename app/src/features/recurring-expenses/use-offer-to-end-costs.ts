import { groupBy } from '@fleet/core/collections';
import { kinds } from '@fleet/core/records/kinds';
import type { RecurringCost } from '@fleet/core/recurring-expenses/recurring-costs';
import type { Day } from '@fleet/core/time/days';
import type { Vehicle } from '@fleet/core/vehicles/vehicle';
import { useEditor, useToday } from '../../data/hooks';
import { listed, useFormat } from '../../ui/format';
import { useConfirm } from '../../ui/sheet';
import { useAttempt } from '../../ui/toast';
import { useConfirmDeletions } from './use-deletion-check';
import { useRecurringCosts } from './use-recurring-costs';

/** For a car that was just archived. It asks only if the car has costs that are still running. */
export function useOfferToEndCosts(car: Vehicle | undefined): () => Promise<void> {
  const editor = useEditor();
  const confirm = useConfirm();
  const confirmDeletions = useConfirmDeletions();
  const attempt = useAttempt();
  const format = useFormat();
  const until = useToday();
  const { running, perMonth } = useRecurringCosts(car?.id);

  /** Without `fromOccurrence`, an `until` before a recurring expense's `startDate` is refused. */
  function getEndFields({ kind, record }: RecurringCost): { until: Day; fromOccurrence?: number } {
    return kind === 'loans' ? { until } : { until, fromOccurrence: record.nextOccurrence };
  }

  async function endAll(): Promise<void> {
    for (const cost of running) await editor.update(cost.kind, cost.record.id, getEndFields(cost));
  }

  return async () => {
    if (!car || running.length === 0) return;
    const counts = [...groupBy(running, ({ kind }) => kind)].map(([kind, { length }]) =>
      format.count(length, kinds[kind].noun),
    );
    const aboutLoans = running.some(({ kind }) => kind === 'loans') ? ' A loan is marked paid off.' : '';
    const agrees = await confirm({
      title: 'End its recurring costs too?',
      text: `${car.name} has ${listed(counts)}, at ${format.money(perMonth)} a month. Those up to today stay in your totals.${aboutLoans}`,
      yes: 'End them today',
      no: 'Keep them running',
      harmless: true,
    });
    if (!agrees) return;
    // A rescheduled occurrence can be dated after `until`.
    for (const cost of running) if (!(await confirmDeletions(cost, () => getEndFields(cost)))) return;
    await attempt(endAll(), 'Recurring costs ended');
  };
}
