import { sumOf } from '../collections';
import type { Rule } from '../edits/edit';
import { find, findById } from '../edits/lookup';
import { put } from '../records/books';
import { fieldRefusal } from '../refusal';
import type { Day } from '../time/days';
import { canHoldShares } from './partner';
import { daysOf, type PartnerShare, percentText, WHOLE } from './share';

export const shareRule: Rule<'partnerShares'> = {
  *save(share, { previous }) {
    if (daysOf(share).to < share.startDate) throw fieldRefusal('endDate', 'The last day cannot come before the first');
    const newHolder = share.partnerId !== previous?.partnerId && (yield* findById('partners', share.partnerId));
    if (newHolder && !canHoldShares(newHolder)) {
      throw fieldRefusal('partnerId', 'Only a co-host or an investor can have a share');
    }
    const inCar = yield* find('partnerShares', { vehicleId: share.vehicleId });
    const others = inCar.filter(({ id }) => id !== share.id);
    const left = WHOLE - mostTakenDuring(share, others);
    if (share.percent > left) {
      throw fieldRefusal(
        'percent',
        `Shares in one car cannot exceed 100%. ${percentText(left)} is left on those days.`,
      );
    }
    return [put('partnerShares', share)];
  },
};

const isHeldOn = (share: PartnerShare, day: Day): boolean => share.startDate <= day && day <= daysOf(share).to;

/** The sum can only rise on a day when a share starts, so those are the days to check. */
function mostTakenDuring(share: PartnerShare, others: PartnerShare[]): number {
  const starts = [share, ...others].map(({ startDate }) => startDate).filter((day) => isHeldOn(share, day));
  return Math.max(...starts.map((day) => sumOf(others, (other) => (isHeldOn(other, day) ? other.percent : 0))));
}
