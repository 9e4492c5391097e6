import { type SignedInPhone, signedInPhones } from '@fleet/core/account/sign-in';
import { sortBy } from '@fleet/core/collections';
import { dayIn } from '@fleet/core/time/zones';
import { useQuery } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useAccount, useAccountData, useOnline } from '../../data/hooks';
import { NoAnswer } from '../../data/http';
import { Badge } from '../../ui/badge';
import { Button, TextButton } from '../../ui/buttons';
import { useFormat } from '../../ui/format';
import { Rows } from '../../ui/layout';
import { EmptyState, Working } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { useConfirm } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { failureText, useAttempt } from '../../ui/toast';

export function PhonesScreen(): ReactNode {
  const { send } = useAccountData();
  const isOnline = useOnline();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['phones'],
    enabled: isOnline,
    queryFn: async () => signedInPhones.parse((await send({ method: 'GET', path: '/sessions' })).json).items,
  });
  const failure = isOnline ? error : new NoAnswer('network');

  return (
    <Screen title="Signed-in phones">
      {failure ? (
        <EmptyState
          icon={CloudOff}
          title={failureText(failure)}
          text="Only the server knows which phones are signed in."
        >
          {isOnline && <Button label="Try again" busy={isFetching} onPress={refetch} />}
        </EmptyState>
      ) : data ? (
        <Rows>
          {sortBy(data, ({ current }) => Number(!current)).map((phone) => (
            <PhoneRow key={phone.id} phone={phone} onSignedOut={refetch} />
          ))}
        </Rows>
      ) : (
        <Working text="Asking the server…" />
      )}
      <Text variant="caption">
        A phone stays signed in for 30 days. If you see one that is not yours, change your password.
      </Text>
    </Screen>
  );
}

function PhoneRow({ phone, onSignedOut }: { phone: SignedInPhone; onSignedOut(): void }): ReactNode {
  const { send } = useAccountData();
  const { timezone } = useAccount();
  const format = useFormat();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const name = phone.deviceName || 'Unnamed device';

  async function signOut(): Promise<void> {
    const text = 'It loses access at once. Any changes that it has not sent wait on it until you sign in there again.';
    if (!(await confirm({ title: `Sign out ${name}?`, text, yes: 'Sign it out' }))) return;
    await attempt(send({ method: 'DELETE', path: `/sessions/${phone.id}` }), 'Signed out');
    onSignedOut();
  }

  return (
    <Row
      icon={Smartphone}
      tone={phone.current ? 'accent' : 'muted'}
      title={name}
      subtitle={`Signed in ${format.day(dayIn(phone.createdAt, timezone))}`}
      trailing={
        phone.current ? (
          <Badge label="This phone" tone="accent" />
        ) : (
          <TextButton color="danger" label="Sign out" hint={name} onPress={signOut} />
        )
      }
    >
      {!phone.current && <Text variant="caption">Last used {format.day(dayIn(phone.lastSeenAt, timezone))}</Text>}
    </Row>
  );
}
