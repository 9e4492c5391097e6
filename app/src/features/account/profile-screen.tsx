import KeyRound from 'lucide-react-native/icons/key-round';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactNode, useState } from 'react';
import { useAccount } from '../../data/hooks';
import type { ScreenProps } from '../../shell/routes';
import { Button } from '../../ui/buttons';
import { Rows } from '../../ui/layout';
import { Row, ValueRow } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { UnsentChangesRow } from '../offline/unsent-changes-row';
import { ChangePasswordSheet } from './change-password-sheet';
import { DeleteAccountSheet } from './delete-account-sheet';
import { DownloadRow } from './download-row';
import { SignOutButton } from './sign-out';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactNode {
  const account = useAccount();
  return (
    <Screen title="Profile">
      <Rows>
        <ValueRow label="Email" value={account.email} />
        <ValueRow label="Currency" value={account.currency} />
        <ValueRow label="Time zone" value={account.timezone.replaceAll('_', ' ')} />
      </Rows>
      <Rows>
        <ChangePasswordRow />
        <Row chevron icon={Smartphone} title="Signed-in phones" onPress={() => navigation.navigate('Phones')} />
        <UnsentChangesRow />
        <DownloadRow />
      </Rows>
      <SignOutButton />
      <DeleteAccountButton />
    </Screen>
  );
}

function ChangePasswordRow(): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Row chevron icon={KeyRound} title="Change password" onPress={() => setOpen(true)} />
      {isOpen && <ChangePasswordSheet onClose={() => setOpen(false)} />}
    </>
  );
}

function DeleteAccountButton(): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button kind="danger" label="Delete Account" onPress={() => setOpen(true)} />
      {isOpen && <DeleteAccountSheet onClose={() => setOpen(false)} />}
    </>
  );
}
