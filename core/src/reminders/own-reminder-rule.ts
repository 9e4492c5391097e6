import type { Rule } from '../edits/edit';
import { findById } from '../edits/lookup';
import { put } from '../records/books';
import { fieldRefusal, validOrRefused } from '../refusal';
import { dayIn } from '../time/zones';
import { ownReminders } from './own-reminder';
import { renewedFrom } from './renewal';
import { dueAfter } from './routines';

export const ownReminderRule: Rule<'ownReminders'> = {
  *save(draft, { previous, account, now }) {
    const car = yield* findById('vehicles', draft.vehicleId);
    const fromNow = dueAfter({ date: dayIn(now, account.timezone), mileage: car?.mileage ?? 0 }, draft);
    const dueMileage = draft.dueMileage ?? fromNow.dueMileage;
    const dueDate = draft.dueDate ?? fromNow.dueDate;
    if (dueMileage === null && !dueDate) throw fieldRefusal('everyDistance', 'Give a distance, a time, or both');
    const reminder = {
      ...draft,
      dueMileage,
      dueDate,
      renewedFrom: renewedFrom(previous?.dueDate, dueDate, draft.renewedFrom),
    };
    // One interval from now can lie beyond the limits.
    return [put('ownReminders', validOrRefused(ownReminders.record.safeParse(reminder)))];
  },
};
