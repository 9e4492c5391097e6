import { deletionOf } from '../edits/deletion';
import type { Rule } from '../edits/edit';
import { findById, type Lookup } from '../edits/lookup';
import { countedOnce } from '../expenses/count-once';
import { expenses } from '../expenses/expense';
import { toDecimal } from '../money/cents';
import { type Change, put } from '../records/books';
import { derivedId } from '../records/derived-id';
import { NOTE_LIMIT } from '../records/fields';
import { earlierOf, laterOf } from '../time/days';
import { dayIn } from '../time/zones';
import type { Vehicle } from '../vehicles/vehicle';
import { categoryOfWork, type Maintenance, maintenanceTypeNames } from './maintenance';

export const maintenanceRule: Rule<'maintenance'> = {
  *save(draft, { previous, account, now }) {
    const car = (yield* findById('vehicles', draft.vehicleId)) as Vehicle;
    const reminder = draft.ownReminderId ? yield* findById('ownReminders', draft.ownReminderId) : undefined;
    const record = {
      ...draft,
      mileage: draft.mileage ?? car.mileage,
      ownReminderId: reminder?.vehicleId === car.id ? reminder.id : null,
    };
    const changes = [put('maintenance', record), ...(yield* expenseOf(record))];

    // Editing an old record's note must not undo a correction that the host has since made to the car.
    const isNewReading = record.mileage !== previous?.mileage || car.id !== previous.vehicleId;
    if (isNewReading && record.mileage > car.mileage) {
      const mileageOn = laterOf(earlierOf(record.date, dayIn(now, account.timezone)), car.mileageOn ?? '');
      changes.push(put('vehicles', { ...car, mileage: record.mileage, mileageOn }));
    }
    return yield* countedOnce(record, changes);
  },
};

function* expenseOf({ id: maintenanceId, vehicleId, type, date, cost, note }: Maintenance): Lookup<Change[]> {
  const id = derivedId(maintenanceId, 'expense');
  if (cost === 0) return (yield* findById('expenses', id)) ? yield* deletionOf('expenses', [id]) : [];
  const described = [type !== 'other' && type !== 'repair' && maintenanceTypeNames[type], note]
    .filter(Boolean)
    .join(': ');
  const expense = expenses.record.parse({
    id,
    maintenanceId,
    vehicleId,
    category: categoryOfWork(type),
    amount: toDecimal(cost),
    startDate: date,
    endDate: date,
    note: described.length > NOTE_LIMIT ? note : described,
  });
  return [put('expenses', expense)];
}
