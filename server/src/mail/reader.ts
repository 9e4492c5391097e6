import type { Account } from '@fleet/core/account/account';
import type { PartlyRead } from '@fleet/core/mail/review-item';
import type { Report } from '../imports/receive';
import type { Letter } from './letters';

/** What a letter turned out to be. */
export type Reading =
  | { is: 'report'; report: Omit<Report, 'via' | 'origin' | 'occurredAt'> }
  | { is: 'confirmation'; url: string }
  | { is: 'harmless' }
  | { is: 'unreadable'; reason: string; read?: PartlyRead };

/** Reads one sender's mail. It never guesses an amount, a car or a date: in doubt, the mail is unreadable. */
export interface Reader {
  sender: RegExp;
  read(letter: Letter, account: Pick<Account, 'currency'>): Reading;
}
