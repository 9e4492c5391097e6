import { sumOf } from '../collections';
import type { Rule } from '../edits/edit';
import { find, findById } from '../edits/lookup';
import { put } from '../records/books';
import { fieldRefusal, Refusal } from '../refusal';
import { monthOf } from '../time/days';
import { dayIn } from '../time/zones';
import { dealingsWith } from './dealings';
import { draftStatement } from './draft-statement';

/** A statement is one record, which every phone has to store whole. */
const LINE_LIMIT = 3000;

export const statementRule: Rule<'partnerStatements'> = {
  *save({ id, partnerId, month }, { previous, account, now }) {
    if (previous) throw new Refusal('read_only', 'An issued statement cannot be changed');
    const issuedOn = dayIn(now, account.timezone);
    if (month >= monthOf(issuedOn)) throw fieldRefusal('month', 'A statement can be issued once its month has ended');
    const partner = yield* findById('partners', partnerId);
    const dealings = partner && (yield* dealingsWith(partner, account.currency));
    if (!dealings || dealings.cars.length + dealings.statements.length === 0) {
      throw fieldRefusal('partnerId', 'This partner has no share in any car');
    }
    if (dealings.statements.some((issued) => issued.month >= month)) {
      throw fieldRefusal('month', 'A statement already covers this month');
    }
    const content = draftStatement(dealings, month, issuedOn);
    if (content.firstMonth < month && sumOf(content.sections, ({ lines }) => lines.length) > LINE_LIMIT) {
      throw fieldRefusal('month', 'That is too much for one statement. Issue an earlier month first.');
    }
    return [put('partnerStatements', { ...content, id, issuedOn })];
  },
  *delete({ partnerId, month }) {
    const later = yield* find('partnerStatements', { partnerId, month: { after: month } });
    if (later.length > 0) throw new Refusal('read_only', 'Only the latest statement can be deleted');
    return [];
  },
};
