import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useAccountData, useClient, useToday } from '../../data/hooks';
import { Row } from '../../ui/row';
import { failureText, useToast } from '../../ui/toast';

const TIMEOUT_MS = 600_000;

export function DownloadRow(): ReactNode {
  const { send, sync } = useAccountData();
  const { share } = useClient().device;
  const name = `rental-fleet-${useToday()}.zip`;
  const toast = useToast();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      // The server makes the file, so it needs this phone's edits first.
      await sync();
      const { bytes } = await send({
        method: 'GET',
        path: '/account/archive',
        wantsBytes: true,
        timeoutMs: TIMEOUT_MS,
      });
      if (bytes) await share({ name, type: 'application/zip', contents: bytes });
    },
    onError: (error): void => toast({ text: failureText(error), action: { label: 'Retry', onPress: mutate } }),
  });

  return (
    <Row
      icon={Download}
      title="Download your data"
      subtitle={isPending ? 'Gathering everything…' : 'Every record, receipt and email'}
      onPress={isPending ? undefined : mutate}
    />
  );
}
