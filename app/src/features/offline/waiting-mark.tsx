import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useIsWaiting } from '../../data/hooks';
import { Badge } from '../../ui/badge';
import { Inline } from '../../ui/layout';

export const waitingBadge = { label: 'Waiting to send', tone: 'muted', icon: CloudOff } as const;

/** Marks a record whose latest edit has not reached the server. */
export function WaitingMark({ id }: { id: string }): ReactNode {
  return useIsWaiting(id) ? <Badge {...waitingBadge} /> : null;
}

/** `WaitingMark` for a column layout, which would otherwise stretch it to the full width. */
export function WaitingMarkLine({ id }: { id: string }): ReactNode {
  if (!useIsWaiting(id)) return null;
  return (
    <Inline>
      <WaitingMark id={id} />
    </Inline>
  );
}
