import type { ReactNode } from 'react';
import { useAccount, useAccountData, useClient } from '../../data/hooks';
import { Button } from '../../ui/buttons';
import { useFormat } from '../../ui/format';
import { Rows } from '../../ui/layout';
import { ValueRow } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { useConfirm } from '../../ui/sheet';

export function ProfileScreen(): ReactNode {
  const account = useAccount();
  const data = useAccountData();
  const { sessions } = useClient();
  const confirm = useConfirm();
  const format = useFormat();

  async function signOut(): Promise<void> {
    const unsent = data.outbox.store.getState().entries.length;
    const text = `${format.count(unsent, 'change has', 'changes have')} not reached the server, and will be lost if you sign out now.`;
    if (unsent > 0 && !(await confirm({ title: 'Sign out anyway?', text, yes: 'Discard and sign out' }))) return;
    await data.erase();
    await sessions.signOut();
  }

  return (
    <Screen title="Profile">
      <Rows>
        <ValueRow label="Email" value={account.email} />
        <ValueRow label="Currency" value={account.currency} />
        <ValueRow label="Time zone" value={account.timezone.replaceAll('_', ' ')} />
      </Rows>
      <Button kind="neutral" label="Sign out" onPress={signOut} />
    </Screen>
  );
}
