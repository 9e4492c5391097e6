import type { Rule } from '../edits/edit';
import { put } from '../records/books';
import { NAME_LIMIT } from '../records/fields';
import { fieldRefusal } from '../refusal';
import { dayIn } from '../time/zones';
import { modelName, usualOilInterval } from './vehicle';

export const vehicleRule: Rule<'vehicles'> = {
  save(draft, { previous, account, now }) {
    const name = draft.name || (draft.make || draft.model ? modelName(draft) : '');
    if (!name || name.length > NAME_LIMIT) throw fieldRefusal('name', 'Give the car a name, or its make and model');
    return [
      put('vehicles', {
        ...draft,
        name,
        oilInterval: draft.oilInterval ?? usualOilInterval[account.distanceUnit],
        mileageOn: previous && draft.mileage !== previous.mileage ? dayIn(now, account.timezone) : draft.mileageOn,
        plateSeenAt: draft.plate === previous?.plate ? draft.plateSeenAt : null,
        createdAt: previous?.createdAt ?? now,
      }),
    ];
  },
};
