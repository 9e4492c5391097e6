import { type Dealings, dealingsIn } from '@fleet/core/partners/dealings';
import { useMemo } from 'react';
import { useAccount, useBooks, useRecord } from '../../data/hooks';

/** Absent once the partner is deleted. */
export function useDealings(partnerId: string): Dealings | undefined {
  const books = useBooks();
  const partner = useRecord('partners', partnerId);
  const { currency } = useAccount();
  return useMemo(() => partner && dealingsIn(books, partner, currency), [books, partner, currency]);
}
