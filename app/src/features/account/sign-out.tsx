import type { ReactNode } from 'react';
import { useAccountData, useClient } from '../../data/hooks';
import { Button } from '../../ui/buttons';
import { useFormat } from '../../ui/format';
import { useConfirm } from '../../ui/sheet';
import { useUnsent } from '../offline/use-unsent';

/** Removes the account from this phone, and returns to Sign in. */
export function useSignOut(): () => Promise<void> {
  const { erase } = useAccountData();
  const { sessions } = useClient();
  return () => erase().finally(sessions.signOut);
}

export function SignOutButton(): ReactNode {
  const { total } = useUnsent();
  const signOut = useSignOut();
  const confirm = useConfirm();
  const format = useFormat();

  async function askAndSignOut(): Promise<void> {
    const text = `${format.count(total, 'change has', 'changes have')} not reached the server, and will be lost if you sign out now.`;
    if (total === 0 || (await confirm({ title: 'Sign out anyway?', text, yes: 'Discard and sign out' })))
      await signOut();
  }

  return <Button kind="neutral" label="Sign out" onPress={askAndSignOut} />;
}
