import { deletionOf } from '../edits/deletion';
import type { Rule } from '../edits/edit';
import { find, findById, type Lookup } from '../edits/lookup';
import { countedOnce } from '../expenses/count-once';
import type { Expense } from '../expenses/expense';
import { checkedInterest } from '../expenses/expense-rule';
import { dueBy } from '../expenses/occurrences';
import { type Change, put } from '../records/books';
import type { FieldsOf } from '../records/kinds';
import { fieldRefusal } from '../refusal';
import { addDays, type Day, monthOf } from '../time/days';
import { dayIn } from '../time/zones';
import type { Interval } from './intervals';
import { datesOf, isPastEnd, planOfSeries, type Series } from './recurring-expense';
import { timesDue } from './repeating';

type Stated = Partial<FieldsOf<'recurringExpenses'>>;

/** A series as an edit leaves it, and what that does to the expenses already there. */
interface Revised {
  series: Series;
  changes: Change[];
}

/** Every save also adds what has fallen due, so an edit that states nothing catches up. */
export const recurringExpenseRule: Rule<'recurringExpenses'> = {
  *save(draft, { previous, stated, account, now }) {
    const today = dayIn(now, account.timezone);
    const checked = { ...draft, interest: checkedInterest(draft) };
    // Deleting from an occurrence on may end a series before its start. Otherwise that is a slip.
    const setsSpan = stated.startDate || (stated.until && !stated.fromOccurrence);
    if (setsSpan && draft.until && draft.until < draft.startDate) {
      throw fieldRefusal('until', 'It cannot end before it starts');
    }
    const { series, changes } = yield* previous ? revised(checked, previous, stated, today) : started(checked);
    const { due, progress } = dueBy(today, planOfSeries(series), series.nextOccurrence);
    const added = due.map((expense) => put('expenses', expense));
    return yield* countedOnce(series, [put('recurringExpenses', { ...series, ...progress }), ...changes, ...added]);
  },
};

function* started(series: Series): Lookup<Revised> {
  const first = series.firstExpenseId && (yield* findById('expenses', series.firstExpenseId));
  if (!first) return { series, changes: [] };
  if (first.recurringId || first.loanId || first.maintenanceId) {
    throw fieldRefusal('firstExpenseId', 'This expense already repeats, or belongs to another record');
  }
  return {
    series: { ...series, nextOccurrence: 2 },
    changes: [put('expenses', { ...first, recurringId: series.id, occurrence: 1 })],
  };
}

function* revised(draft: Series, previous: Series, stated: Stated, today: Day): Lookup<Revised> {
  if (Object.keys(stated).length === 0) return { series: draft, changes: [] };
  const from = stated.fromOccurrence ?? previous.nextOccurrence;
  if (from > previous.nextOccurrence) throw fieldRefusal('fromOccurrence', 'That occurrence is not there yet');
  const series = rescheduled(draft, previous, stated, today);
  const kept: Change[] = [];
  const dropped: string[] = [];
  for (const expense of yield* find('expenses', { recurringId: series.id })) {
    const occurrence = expense.occurrence ?? 0;
    if (isPastEnd(series, expense) || occurrence >= series.nextOccurrence) dropped.push(expense.id);
    else if (occurrence >= from) kept.push(put('expenses', restated(expense, datesOf(series, occurrence), stated)));
  }
  return { series, changes: [...kept, ...(yield* deletionOf('expenses', dropped))] };
}

/** Takes only what the edit names, so that the host's other changes to one occurrence stay. */
function restated(expense: Expense, dates: Pick<Expense, 'startDate' | 'endDate'>, stated: Stated): Expense {
  const { startDate, every, spread, until, firstExpenseId, fromOccurrence, replacesImported, ...terms } = stated;
  const movesDates = startDate || every || spread !== undefined;
  const changed = { ...expense, ...terms, ...(movesDates ? dates : {}) };
  return { ...changed, interest: checkedInterest(changed) };
}

/** Ties new dates to an occurrence. Numbers and ids stay, so receipts follow and deleted ones stay deleted. */
function rescheduled(draft: Series, previous: Series, stated: Stated, today: Day): Series {
  const from = stated.fromOccurrence ?? previous.nextOccurrence;
  const oldDay = stated.fromOccurrence ? datesOf(previous, from).startDate : previous.startDate;
  const startDate = stated.startDate ?? oldDay;
  if (startDate === oldDay && draft.every === previous.every) return { ...draft, startDate: previous.startDate };

  const countUntil = (day: Day): number => timesDue({ startDate, every: draft.every, until: null }, day).count;
  const moved = { ...draft, startDate, startOccurrence: from, skipped: 0 };
  if (!stated.fromOccurrence)
    return { ...moved, skipped: from > 1 ? countUntil(lastChargedDay(previous, draft.every)) : 0 };
  if (draft.every === previous.every) return moved;
  // Twelve months must not become twelve years, so those that would now lie ahead are taken back.
  return { ...moved, nextOccurrence: Math.min(previous.nextOccurrence, from + Math.max(countUntil(today), 1)) };
}

/**
 * A new day takes over in the week, month or year of the next occurrence, and a new interval on its very day.
 * So no stretch of time is charged twice.
 */
function lastChargedDay(series: Series, newInterval: Interval): Day {
  const { startDate: next } = datesOf(series, series.nextOccurrence);
  const takeover = { week: addDays(next, -3), month: `${monthOf(next)}-01`, year: `${next.slice(0, 4)}-01-01` };
  return addDays(newInterval === series.every ? takeover[newInterval] : next, -1);
}
