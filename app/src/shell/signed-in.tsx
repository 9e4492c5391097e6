import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { type AccountData, openAccountData } from '../data/account-data';
import { AccountDataContext, useAccount, useAccountData, useClient, useToday } from '../data/hooks';
import { troubleWords } from '../features/offline/trouble';
import { Button } from '../ui/buttons';
import { createFormat, FormatContext } from '../ui/format';
import { Working } from '../ui/notice';
import { Blocked, Centered } from './blocked';
import { Navigator } from './navigator';
import { createUiState, UiStateContext } from './ui-state';

export function SignedIn({ accountId }: { accountId: string }): ReactNode {
  const client = useClient();
  const [data, setData] = useState<AccountData>();
  const [hasFailed, setFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) return;
    const opening = openAccountData(client, accountId).catch(() => void setFailed(true));
    void opening.then(setData);
    return () => void opening.then((opened) => opened?.close());
  }, [client, accountId, hasFailed]);

  if (hasFailed)
    return (
      <Blocked
        title="Your fleet would not open"
        text="This phone’s storage could not be read."
        onRetry={() => setFailed(false)}
      />
    );
  if (!data) return null;
  return (
    <AccountDataContext value={data}>
      <QueryClientProvider client={data.queries}>
        <OnceFetched />
      </QueryClientProvider>
    </AccountDataContext>
  );
}

/** The first fetch after signing in is the only time that the app waits for the network. */
function OnceFetched(): ReactNode {
  const { view } = useAccountData();
  return useStore(view, ({ books }) => books.accounts.size > 0) ? <Screens /> : <FirstFetch />;
}

function FirstFetch(): ReactNode {
  const { sessions } = useClient();
  const { status, sync } = useAccountData();
  const { failure, fetched } = useStore(status);
  if (failure) {
    return (
      <Blocked title="Your fleet is not on this phone yet" text={troubleWords(failure).text} onRetry={sync}>
        <Button kind="neutral" label="Sign out" onPress={sessions.signOut} />
      </Blocked>
    );
  }
  return (
    <Centered>
      <Working text={`Fetching your fleet…${fetched > 0 ? ` ${fetched.toLocaleString()} records` : ''}`} />
    </Centered>
  );
}

function Screens(): ReactNode {
  const { currency, distanceUnit } = useAccount();
  const { storage } = useAccountData();
  const today = useToday();
  const format = useMemo(() => createFormat({ currency, distanceUnit }, today), [currency, distanceUnit, today]);
  const [uiState] = useState(() => createUiState(storage));
  return (
    <FormatContext value={format}>
      <UiStateContext value={uiState}>
        <Navigator />
      </UiStateContext>
    </FormatContext>
  );
}
