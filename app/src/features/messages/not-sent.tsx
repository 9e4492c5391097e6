import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAccountData, useIsWaiting, useOnline } from '../../data/hooks';
import { Badge } from '../../ui/badge';
import { Text } from '../../ui/text';

/** Marks a message that is still in the outbox. */
export function NotSent({ id }: { id: string }): ReactNode {
  const isOnline = useOnline();
  const isCutOff = useStore(useAccountData().status, ({ failure }) => failure !== null);
  if (!useIsWaiting(id)) return null;
  if (isOnline && !isCutOff) return <Text variant="caption">Sending…</Text>;
  return <Badge label="Not sent" tone="warning" icon={CloudOff} />;
}
