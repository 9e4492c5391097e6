import type { Wanted } from '@fleet/core/availability/free-cars';
import type { Hold } from '@fleet/core/availability/spans';
import type { ReactNode } from 'react';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { useHoldText, useOpenHold } from './use-holds';

const NAMED = 3;

/** A warning for each of the first `holds`, which opens its trip or block. */
export function HoldNotices({ holds = [], wanted }: { holds: Hold[] | undefined; wanted?: Wanted }): ReactNode {
  const textOf = useHoldText(wanted);
  const open = useOpenHold();
  return (
    <>
      {holds.slice(0, NAMED).map((hold) => (
        <Notice key={hold.record.id} tone="warning" onPress={() => open(hold)}>
          {textOf(hold)}
        </Notice>
      ))}
      {holds.length > NAMED && <Text variant="caption">And {holds.length - NAMED} more on those days.</Text>}
    </>
  );
}
