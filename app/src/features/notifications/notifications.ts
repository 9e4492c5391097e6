import { CommonActions, NavigationContainerRefContext } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAccount, useAccountData, useClient, useNow, useProvided } from '../../data/hooks';
import { useReminders } from '../reminders/use-reminders';
import { notifierOf } from './notifier';
import { pushesAhead } from './pushes-ahead';
import { usePush } from './use-push';

/** Draws nothing. It keeps the phone's notifications in step with the account, and opens the one that is tapped. */
export function Notifications(): null {
  const client = useClient();
  const { view, sync } = useAccountData();
  const navigation = useProvided(NavigationContainerRefContext);
  const reminders = useReminders();
  const account = useAccount();
  const now = useNow();
  // Read from the start, so that Settings opens whole.
  usePush();

  useEffect(() => {
    void notifierOf(client).plan(pushesAhead(reminders, account, now));
  }, [client, reminders, account, now]);

  // `now` moves on each minute, and whenever the app is opened.
  useEffect(() => {
    void notifierOf(client).check();
  }, [client, now]);

  // What is worth announcing also changes a record on the server.
  useEffect(
    () => view.subscribe((next, last) => next.madeFrom.copy !== last.madeFrom.copy && notifierOf(client).check()),
    [client, view],
  );

  useEffect(
    () =>
      client.device.push.onTap(async ({ screen, recordId }) => {
        // A newer server may name a screen that this app lacks.
        if (!navigation.getRootState()?.routeNames.includes(screen)) return;
        // Background fetch reads only the feed, so a new booking can be announced before it is in the copy.
        if (recordId && !Object.values(view.getState().books).some((records) => records.has(recordId))) await sync();
        navigation.dispatch(CommonActions.navigate(screen, recordId ? { id: recordId } : undefined));
      }),
    [client, navigation, view, sync],
  );
  return null;
}
