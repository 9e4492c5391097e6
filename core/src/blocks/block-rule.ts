import type { Rule } from '../edits/edit';
import { put } from '../records/books';
import { fieldRefusal } from '../refusal';
import { daysBetween, SPAN_LIMIT_DAYS } from '../time/days';

/** A block may cover a trip that is already there: a car breaks down whether it is booked or not. */
export const blockRule: Rule<'blocks'> = {
  save(block) {
    if (block.endDate < block.startDate) throw fieldRefusal('endDate', 'The last day cannot come before the first');
    if (daysBetween(block.startDate, block.endDate) >= SPAN_LIMIT_DAYS) {
      throw fieldRefusal('endDate', 'A block can last 10 years at most');
    }
    return [put('blocks', block)];
  },
};
