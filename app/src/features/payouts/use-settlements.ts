import { memoized } from '@fleet/core/collections';
import { type Settlement, settlementsOf } from '@fleet/core/payouts/settlements';
import type { Books } from '@fleet/core/records/books';
import { useBooks } from '../../data/hooks';

const settlements = memoized((books: Books) => settlementsOf(books));

export const useSettlements = (): Settlement[] => settlements(useBooks());
