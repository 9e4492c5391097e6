import type { Rule } from '../edits/edit';
import { find } from '../edits/lookup';
import { put } from '../records/books';
import { movedToZone } from '../trips/trip-days';

export const accountRule: Rule<'accounts'> = {
  *save(account, { previous }) {
    const trips = account.timezone === previous?.timezone ? [] : yield* find('trips');
    return [put('accounts', account), ...trips.map((trip) => put('trips', movedToZone(trip, account.timezone)))];
  },
};
