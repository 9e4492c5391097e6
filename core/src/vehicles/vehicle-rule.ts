import type { Rule } from '../edits/edit';
import { type Change, put } from '../records/books';
import { derivedId } from '../records/derived-id';
import { NAME_LIMIT } from '../records/fields';
import type { DraftOf } from '../records/kinds';
import { fieldRefusal } from '../refusal';
import { renewedFrom } from '../reminders/renewal';
import type { Day } from '../time/days';
import { dayIn } from '../time/zones';
import { modelName, usualOilInterval, type Vehicle } from './vehicle';

/** `previousMileage` is a parameter of an update, and is not stored. */
type VehicleDraft = DraftOf<'vehicles'> & { previousMileage?: number };

export const vehicleRule: Rule<'vehicles'> = {
  save({ previousMileage, ...draft }: VehicleDraft, { previous, account, now }) {
    const name = draft.name || (draft.make || draft.model ? modelName(draft) : '');
    if (!name || name.length > NAME_LIMIT) throw fieldRefusal('name', 'Give the car a name, or its make and model');
    if (draft.saleDate && draft.purchaseDate && draft.saleDate < draft.purchaseDate) {
      throw fieldRefusal('saleDate', 'The sale cannot come before the purchase');
    }
    const car: Vehicle = {
      ...draft,
      name,
      oilInterval: draft.oilInterval ?? usualOilInterval[account.distanceUnit],
      plateSeenAt: draft.plate === previous?.plate ? draft.plateSeenAt : null,
      registrationRenewedFrom: renewedFrom(
        previous?.registrationDue,
        draft.registrationDue,
        draft.registrationRenewedFrom,
      ),
      createdAt: previous?.createdAt ?? now,
    };
    if (!previous || car.mileage === previous.mileage) return [put('vehicles', car)];

    const today = dayIn(now, account.timezone);
    // An offline edit can arrive after a higher reading from a later day. It is then history, not a correction.
    if (previous.mileageOn && previous.mileageOn > today && car.mileage < previous.mileage)
      return [put('vehicles', { ...car, mileage: previous.mileage }), readingOf(car, today)];

    // A lower mileage corrects a reading of the same day only if the sender had seen that reading.
    const hasRisenUnseen = previousMileage !== undefined && previous.mileage > previousMileage;
    if (hasRisenUnseen && previous.mileageOn === today && car.mileage < previous.mileage)
      return [put('vehicles', { ...car, mileage: previous.mileage })];

    const addedOn = dayIn(car.createdAt, account.timezone);
    const replacesFirstFigure = !previous.mileageOn && previous.mileage > 0 && addedOn < today;
    return [
      put('vehicles', { ...car, mileageOn: today }),
      readingOf(car, today),
      ...(replacesFirstFigure ? [readingOf(previous, addedOn)] : []),
    ];
  },
};

/** A car has one a day, so a typo that is corrected at once leaves no trace. */
function readingOf({ id, mileage }: Vehicle, date: Day): Change {
  return put('readings', { id: derivedId(id, `reading ${date}`), vehicleId: id, date, mileage });
}
