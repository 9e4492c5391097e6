import type { Account } from '@fleet/core/account/account';
import { memoized } from '@fleet/core/collections';
import type { Books } from '@fleet/core/records/books';
import type { Kind, RecordOf } from '@fleet/core/records/kinds';
import type { Day } from '@fleet/core/time/days';
import { dayIn, type Instant } from '@fleet/core/time/zones';
import { type Context, createContext, useContext, useMemo } from 'react';
import { useStore } from 'zustand';
import type { AccountData } from './account-data';
import type { Client } from './client';
import { createEditor, type Editor } from './editor';

export const ClientContext = createContext<Client | undefined>(undefined);
export const AccountDataContext = createContext<AccountData | undefined>(undefined);
export const NowContext = createContext<Instant | undefined>(undefined);

export function useProvided<Value>(context: Context<Value | undefined>): Value {
  const value = useContext(context);
  if (value === undefined) throw new Error('This component is outside its provider');
  return value;
}

export const useClient = (): Client => useProvided(ClientContext);
export const useAccountData = (): AccountData => useProvided(AccountDataContext);
export const useOnline = (): boolean => useStore(useClient().connection, ({ online }) => online);

/** The time, which moves on each minute. */
export const useNow = (): Instant => useProvided(NowContext);
const todayOf = memoized(({ timezone }: Account, now: Instant) => dayIn(now, timezone));
export const useToday = (): Day => todayOf(useAccount(), useNow());

/** Renders again on any change. A component that needs one kind or one record has a cheaper hook below. */
export const useBooks = (): Books => useStore(useAccountData().view, ({ books }) => books);

export function useRecords<K extends Kind>(kind: K): Books[K] {
  return useStore(useAccountData().view, ({ books }) => books[kind]);
}

export function useRecord<K extends Kind>(kind: K, id: string | null | undefined): RecordOf<K> | undefined {
  return useStore(useAccountData().view, ({ books }) => books[kind].get(id ?? ''));
}

/** Screens are shown only once the copy holds the account. */
export function useAccount(): Account {
  return useStore(useAccountData().view, ({ books }) => books.accounts.values()[0] as Account);
}

/** Whether an edit to any record in `ids` is held up. One that is on its way as usual is not. */
export function useIsWaiting(...ids: string[]): boolean {
  const { view, status } = useAccountData();
  const isUnsent = useStore(view, ({ waitingIds }) => ids.some((id) => waitingIds.has(id)));
  return useStore(status, ({ isDelayed }) => isUnsent && isDelayed);
}

export function useEditor(): Editor {
  const data = useAccountData();
  const { randomId } = useClient().device;
  return useMemo(() => createEditor(data, randomId), [data, randomId]);
}
