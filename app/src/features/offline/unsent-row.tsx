import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useAccount, useAccountData, useBooks } from '../../data/hooks';
import type { OutboxEntry } from '../../data/outbox';
import { discard } from '../../data/parking';
import { EntryFailure } from '../../data/send-batch';
import { Button } from '../../ui/buttons';
import { dotted, useFormat } from '../../ui/format';
import { Inline, Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { useConfirm } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { size } from '../../ui/theme';
import { useAttempt } from '../../ui/toast';
import { describeEdit } from './describe-edit';
import { useFix } from './use-fix';

const DISCARD = {
  title: 'Discard this change?',
  text: 'It is only on this phone, so it will be lost.',
  yes: 'Discard change',
};

export function UnsentRow({ entry }: { entry: OutboxEntry }): ReactNode {
  const { view, status } = useAccountData();
  const copy = useStore(view, ({ madeFrom }) => madeFrom.copy);
  const hasFailed = useStore(
    status,
    ({ failure }) => failure instanceof EntryFailure && failure.entryNumber === entry.number,
  );
  const { title, subject, details } = describeEdit(entry.edit, useBooks(), copy, useAccount().timezone, useFormat());
  return (
    <Stack style={styles.row}>
      <Stack gap={6}>
        <Text variant="strong">{dotted(title, subject)}</Text>
        {details.map(({ label, value }) => (
          <Inline key={label} spread wrap>
            <Text variant="caption">{label}</Text>
            <Text selectable variant="caption" color="ink">
              {value}
            </Text>
          </Inline>
        ))}
      </Stack>
      {entry.refusal || hasFailed ? <FailureActions entry={entry} /> : null}
    </Stack>
  );
}

function FailureActions({ entry }: { entry: OutboxEntry }): ReactNode {
  const { outbox, sync } = useAccountData();
  const fix = useFix(entry.edit);
  const attempt = useAttempt();
  const confirm = useConfirm();
  const settle = (work: Promise<void>, done: string): Promise<void> => attempt(work, done).then(sync);

  return (
    <>
      <Notice tone="warning">{entry.refusal ?? 'The server could not save this change. The app keeps trying.'}</Notice>
      <Inline wrap>
        {entry.refusal && fix ? <Button small label="Fix it" onPress={fix} /> : null}
        <Button
          small
          kind="neutral"
          label="Try again"
          onPress={() => settle(outbox.amend(entry, { refusal: undefined }), 'Sending again')}
        />
        <Button
          small
          kind="danger"
          label="Discard"
          onPress={async () => (await confirm(DISCARD)) && settle(discard(outbox, entry), 'Discarded')}
        />
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: size.margin - 2 } });
