import type { Account } from '@fleet/core/account/account';
import { gmailReader } from './gmail';
import type { Letter } from './letters';
import type { Reader, Reading } from './reader';
import { turoReader } from './turo/reader';

const readers: Reader[] = [turoReader, gmailReader];

export const hasReader = (address: string): boolean => readers.some(({ sender }) => sender.test(address));

export function readLetter(letter: Letter, account: Pick<Account, 'currency'>): Reading {
  if (letter.flaw) return { is: 'unreadable', reason: letter.flaw };
  const reader = readers.find(({ sender }) => sender.test(letter.sender));
  return (
    reader?.read(letter, account) ?? {
      is: 'unreadable',
      reason: 'It is not from Turo, and only Turo’s mail can be read.',
    }
  );
}
