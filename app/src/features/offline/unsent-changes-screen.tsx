import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { type ReactNode, useMemo } from 'react';
import { useAccountData } from '../../data/hooks';
import { Button } from '../../ui/buttons';
import { useFormat } from '../../ui/format';
import { List } from '../../ui/list';
import { EmptyState, Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { useAttempt } from '../../ui/toast';
import { UnsentRow } from './unsent-row';
import { useUnsent } from './use-unsent';

export function UnsentChangesScreen(): ReactNode {
  const { ready, parked, damaged, photos, total } = useUnsent();
  const format = useFormat();
  const sections = useMemo(
    () => [
      { title: 'Not accepted', items: parked.filter(({ refusal }) => refusal) },
      { title: 'Waiting for a change above', items: parked.filter(({ refusal }) => !refusal) },
      { title: 'Waiting to send', items: ready },
    ],
    [ready, parked],
  );

  return (
    <Screen fixed title="Unsent changes">
      <List
        sections={sections}
        inSight={8}
        keyOf={({ number }) => String(number)}
        renderItem={(entry) => <UnsentRow entry={entry} />}
        header={damaged > 0 && <Damaged count={damaged} />}
        footer={
          photos > 0 && (
            <Notice tone="info" icon={CloudUpload}>
              {format.count(photos, 'receipt photo is', 'receipt photos are')} still to be sent.
            </Notice>
          )
        }
        empty={
          total === 0 && (
            <EmptyState
              icon={CloudCheck}
              title="Everything is sent"
              text="What you save without a connection waits here, and goes by itself when you have one."
            />
          )
        }
      />
    </Screen>
  );
}

function Damaged({ count }: { count: number }): ReactNode {
  const { outbox } = useAccountData();
  const attempt = useAttempt();
  return (
    <>
      <Notice tone="danger">
        {useFormat().count(count, 'change was', 'changes were')} damaged in this phone’s storage and cannot be sent.
        Check what you entered lately.
      </Notice>
      <Button kind="neutral" label="Dismiss" onPress={() => attempt(outbox.dropDamaged(), 'Dismissed')} />
    </>
  );
}
