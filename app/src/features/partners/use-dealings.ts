import { memoized } from '@fleet/core/collections';
import { answerFrom } from '@fleet/core/edits/lookup';
import { type Dealings, dealingsWith } from '@fleet/core/partners/dealings';
import type { Books } from '@fleet/core/records/books';
import { useAccount, useBooks } from '../../data/hooks';

const sharedDealings = memoized((books: Books, partnerId: string, currency: string) => {
  const partner = books.partners.get(partnerId);
  return partner && answerFrom(books, dealingsWith(partner, currency));
});

/** Absent once the partner is deleted. */
export function useDealings(partnerId: string): Dealings | undefined {
  return sharedDealings(useBooks(), partnerId, useAccount().currency);
}
