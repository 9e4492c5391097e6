import { groupBy } from '@fleet/core/collections';
import { kinds } from '@fleet/core/records/kinds';
import { addIntervals } from '@fleet/core/recurring-expenses/intervals';
import type { RecurringCost } from '@fleet/core/recurring-expenses/recurring-costs';
import type { Day } from '@fleet/core/time/days';
import type { Vehicle } from '@fleet/core/vehicles/vehicle';
import { listed } from '@fleet/core/wording';
import { useEditor, useToday } from '../../data/hooks';
import { useFormat } from '../../ui/format';
import { useConfirm } from '../../ui/sheet';
import { useAttempt } from '../../ui/toast';
import { useConfirmDeletions } from './use-deletion-check';
import { useRecurringCosts } from './use-recurring-costs';

function continuesAfter({ kind, record }: RecurringCost, day: Day): boolean {
  if (record.until && record.until <= day) return false;
  return kind !== 'loans' || addIntervals(record.startDate, 'month', record.months - 1) > day;
}

/** Without `fromOccurrence`, an `until` before a recurring expense's `startDate` is refused. */
function getEndFields({ kind, record }: RecurringCost, until: Day): { until: Day; fromOccurrence?: number } {
  return kind === 'loans' ? { until } : { until, fromOccurrence: record.nextOccurrence };
}

/** For a `car` that was just sold or archived: offers to end its costs on `saleDate`, or today if that is null. */
export function useOfferToEndCosts(car: Vehicle | undefined): (saleDate: Day | null) => Promise<void> {
  const editor = useEditor();
  const confirm = useConfirm();
  const confirmDeletions = useConfirmDeletions();
  const attempt = useAttempt();
  const format = useFormat();
  const today = useToday();
  const { running, ended, perMonth } = useRecurringCosts(car?.id);

  async function endCosts(costs: RecurringCost[], until: Day): Promise<void> {
    for (const cost of costs) await editor.update(cost.kind, cost.record.id, getEndFields(cost, until));
  }

  return async (saleDate) => {
    const until = saleDate ?? today;
    const costs = saleDate ? [...running, ...ended].filter((cost) => continuesAfter(cost, saleDate)) : running;
    if (!car || costs.length === 0) return;
    const counts = [...groupBy(costs, ({ kind }) => kind)].map(([kind, { length }]) =>
      format.count(length, kinds[kind].noun),
    );
    const summary = saleDate
      ? `${car.name} has ${listed(counts)} running past its sale. Costs up to that day stay in your totals.`
      : `${car.name} has ${listed(counts)}, at ${format.money(perMonth)} a month. Those up to today stay in your totals.`;
    const aboutLoans = costs.some(({ kind }) => kind === 'loans') ? ' A loan is marked paid off.' : '';
    const agrees = await confirm({
      title: 'End its recurring costs too?',
      text: summary + aboutLoans,
      yes: until === today ? 'End them today' : `End them on ${format.day(until)}`,
      no: 'Keep them running',
      harmless: true,
    });
    if (!agrees) return;
    // Occurrences lie after `until` if the sale is backdated, or if one was rescheduled.
    for (const cost of costs) if (!(await confirmDeletions(cost, () => getEndFields(cost, until)))) return;
    await attempt(endCosts(costs, until), 'Recurring costs ended');
  };
}
