import { memoized } from '@fleet/core/collections';
import { type Dealings, dealingsIn } from '@fleet/core/partners/dealings';
import { useAccount, useBooks, useRecord } from '../../data/hooks';

const getDealings = memoized(dealingsIn);

/** Absent once the partner is deleted. */
export function useDealings(partnerId: string): Dealings | undefined {
  const books = useBooks();
  const partner = useRecord('partners', partnerId);
  const { currency } = useAccount();
  return partner && getDealings(books, partner, currency);
}
