import type { Cents } from '@fleet/core/money/cents';
import { readAmountIn } from '@fleet/core/money/read-amount';
import { quoted } from '../../uploads/cells';

/** An amount from a mail, or the reason why it cannot be trusted. */
export function readEarnings(written: string | undefined, currency: string): { earnings?: Cents; doubt?: string } {
  if (!written) return { doubt: 'It does not say what you earn.' };
  const reading = readAmountIn(written, currency);
  return 'doubt' in reading ? { doubt: `${quoted(written)} ${reading.doubt}.` } : { earnings: reading.amount };
}
