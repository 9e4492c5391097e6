import type { Category } from '@fleet/core/expenses/expense';
import type { Month } from '@fleet/core/time/days';
import { createContext } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useProvided } from '../data/hooks';
import type { Storage } from '../device/device';
import type { TripFilters } from '../features/trips/trip-filters';

/** What the host chose to look at. It belongs to one account on one phone, and never reaches the server. */
export interface UiState {
  tripFilters: TripFilters;
  /** This month, until another is picked. */
  financesMonth: Month | undefined;
  lastCategory: Category;
}

const initial: UiState = { tripFilters: {}, financesMonth: undefined, lastCategory: 'fuel' };

export function createUiState(storage: Storage): StoreApi<UiState> {
  return createStore(
    persist(() => initial, {
      name: 'ui-state',
      partialize: ({ lastCategory }) => ({ lastCategory }),
      storage: createJSONStorage(() => ({
        getItem: storage.getItem,
        // Forgetting a preference is not worth an error.
        setItem: (key, value) => storage.setItem(key, value).catch(() => {}),
        removeItem: (key) => storage.removeMany([key]),
      })),
    }),
  );
}

export const UiStateContext = createContext<StoreApi<UiState> | undefined>(undefined);

/** Unlike `useUiState`, this does not re-render the caller when the value of `key` changes. */
export function useUiStateSetter<Key extends keyof UiState>(key: Key): (value: UiState[Key]) => void {
  const store = useProvided(UiStateContext);
  return (value) => store.setState({ [key]: value });
}

export function useUiState<Key extends keyof UiState>(key: Key): [UiState[Key], (value: UiState[Key]) => void] {
  return [useStore(useProvided(UiStateContext), (state) => state[key]), useUiStateSetter(key)];
}
