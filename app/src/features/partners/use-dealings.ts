import { answerFrom } from '@fleet/core/edits/lookup';
import { type Dealings, dealingsWith } from '@fleet/core/partners/dealings';
import { useMemo } from 'react';
import { useAccount, useBooks } from '../../data/hooks';

/** Absent once the partner is deleted. */
export function useDealings(partnerId: string): Dealings | undefined {
  const books = useBooks();
  const { currency } = useAccount();
  return useMemo(() => {
    const partner = books.partners.get(partnerId);
    return partner && answerFrom(books, dealingsWith(partner, currency));
  }, [books, partnerId, currency]);
}
