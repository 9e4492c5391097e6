import type { Rule } from '../edits/edit';
import { findById } from '../edits/lookup';
import { put } from '../records/books';
import { Refusal } from '../refusal';

function refuseImported({ imported }: { imported: boolean }): void {
  if (imported) throw new Refusal('read_only', 'An imported adjustment changes only with the next import');
}

export const adjustmentRule: Rule<'adjustments'> = {
  *save(draft) {
    refuseImported(draft);
    const trip = draft.tripId ? yield* findById('trips', draft.tripId) : undefined;
    return [put('adjustments', { ...draft, vehicleId: trip ? trip.vehicleId : draft.vehicleId })];
  },
  delete(adjustment) {
    refuseImported(adjustment);
    return [];
  },
};
