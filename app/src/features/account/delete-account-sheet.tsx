import { useMutation } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactNode, useState } from 'react';
import { useAccountData, useOnline } from '../../data/hooks';
import { Button } from '../../ui/buttons';
import { InputRow } from '../../ui/form/field';
import { Rows } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { failureText, useToast } from '../../ui/toast';
import { useSignOut } from './sign-out';

const WORD = 'DELETE';
const TIMEOUT_MS = 120_000;

export function DeleteAccountSheet({ onClose }: { onClose(): void }): ReactNode {
  const { send } = useAccountData();
  const isOnline = useOnline();
  const signOut = useSignOut();
  const toast = useToast();
  const [typed, setTyped] = useState('');
  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      await send({ method: 'DELETE', path: '/account', timeoutMs: TIMEOUT_MS });
      await signOut();
      toast({ text: 'Your account has been deleted' });
    },
  });

  return (
    <Sheet title="Delete your account?" onClose={onClose}>
      <Text color="muted">
        This deletes every car, trip, expense, receipt and message at once, closes your forwarding address and signs out
        all your phones. It cannot be undone, so download your data first if you may need it for your taxes.
      </Text>
      <Rows>
        <InputRow
          label={`Type ${WORD} to confirm`}
          placeholder="Type here"
          autoCapitalize="characters"
          autoCorrect={false}
          value={typed}
          onChangeText={setTyped}
        />
      </Rows>
      {!isOnline && (
        <Notice tone="warning" icon={CloudOff}>
          Deleting your account needs a connection.
        </Notice>
      )}
      {isOnline && error && <Notice tone="danger">{failureText(error)}</Notice>}
      <Button
        kind="danger"
        label="Delete Account"
        busy={isPending}
        disabled={typed.trim() !== WORD || !isOnline}
        onPress={mutate}
      />
    </Sheet>
  );
}
