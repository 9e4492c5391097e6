import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useAccount, useAccountData, useBooks } from '../../data/hooks';
import type { OutboxEntry } from '../../data/outbox';
import { EntryFailure } from '../../data/send-batch';
import { dotted, useFormat } from '../../ui/format';
import { Inline, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { size } from '../../ui/theme';
import { describeEdit } from './describe-edit';
import { FailureActions } from './failure-actions';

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

const styles = StyleSheet.create({ row: { paddingVertical: size.margin - 2 } });
