import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccountData, useClient } from '../../data/hooks';
import { failureText, useToast } from '../../ui/toast';
import { notifierOf, type PushChoices } from './notifier';
import { openPushState } from './push-state';

interface PushControls {
  /** Absent for the moment that it takes to read. */
  status: (PushChoices & { isAllowed: boolean }) | undefined;
  setOn(isOn: boolean): Promise<void>;
  askPermission(): Promise<void>;
}

export function usePush(): PushControls {
  const client = useClient();
  const { device } = client;
  const { storage } = useAccountData();
  const toast = useToast();
  const { data: status, refetch } = useQuery({
    queryKey: ['push'],
    async queryFn() {
      const { isOn, hasAsked } = (await openPushState(storage)).current;
      return { isOn, hasAsked, isAllowed: await device.push.isAllowed() };
    },
  });
  // The host may be coming back from the phone's own settings.
  useEffect(() => device.onForeground(() => void refetch()), [device, refetch]);

  async function choose(choices: Partial<PushChoices>): Promise<void> {
    const notifier = notifierOf(client);
    await notifier.choose(choices).catch((error) => toast({ text: failureText(error) }));
    void notifier.check();
    await refetch();
  }

  return {
    status,
    setOn: (isOn) => choose({ isOn }),
    askPermission: () => device.push.askPermission().then(() => choose({ hasAsked: true })),
  };
}
