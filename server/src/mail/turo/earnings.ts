import type { Cents } from '@fleet/core/money/cents';
import { readAmount, symbolFits } from '@fleet/core/money/read-amount';
import { quoted } from '../../uploads/cells';

/** An amount from a mail, or the reason why it cannot be trusted. */
export function readEarnings(written: string | undefined, currency: string): { earnings?: Cents; doubt?: string } {
  if (!written) return { doubt: 'It does not say what you earn.' };
  const reading = readAmount(written, '.');
  if ('problem' in reading) return { doubt: `${quoted(written)} is not an amount.` };
  if (!symbolFits(reading.symbol, currency))
    return { doubt: `${quoted(written)} is not in ${currency}, the account’s currency.` };
  return { earnings: reading.amount };
}
