import Copy from 'lucide-react-native/icons/copy';
import Mail from 'lucide-react-native/icons/mail';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { type ReactNode, useState } from 'react';
import { useAccount, useAccountData, useClient, useEditor } from '../../data/hooks';
import { Button, TextButton } from '../../ui/buttons';
import { Card, Rows, Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { useConfirm } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useAttempt } from '../../ui/toast';
import { ForwardingSteps } from './forwarding-steps';
import { ReviewNotice } from './review-notice';
import { useArrivalText, useMailbox } from './use-mailbox';

const REPLACE = {
  title: 'Replace your address?',
  text: 'The present one stops taking mail at once, and you set up forwarding again. Your trips stay.',
  yes: 'Replace it',
};

export function ConnectScreen(): ReactNode {
  const { forwardingAddress } = useAccount();
  const { device } = useClient();
  const { sync } = useAccountData();
  const attempt = useAttempt();
  const mailbox = useMailbox();
  const arrival = useArrivalText();
  return (
    <Screen title="Connect your bookings" onRefresh={sync}>
      <Card>
        <Stack gap={4}>
          <Text variant="caption">Forward Turo’s mail to your own address</Text>
          <Text variant="strong" selectable>
            {forwardingAddress}
          </Text>
        </Stack>
        <Button
          label="Copy address"
          icon={Copy}
          onPress={() => attempt(device.copyText(forwardingAddress), 'Copied')}
        />
      </Card>
      <GmailLink />
      <ReviewNotice />
      <Rows>
        {mailbox ? (
          <Row icon={MailCheck} tone="accent" title="Last mail" subtitle={arrival(mailbox.lastMailAt)} />
        ) : (
          <Row icon={Mail} title="No mail yet" subtitle="Once it comes, bookings and payouts add themselves." />
        )}
      </Rows>
      <ForwardingSteps />
      <Text variant="caption" align="center">
        Keep the address to yourself: whoever has it can add trips.
      </Text>
      <ReplaceAddress />
    </Screen>
  );
}

function GmailLink(): ReactNode {
  const mailbox = useMailbox();
  const { device } = useClient();
  const editor = useEditor();
  const attempt = useAttempt();
  if (!mailbox?.confirmationUrl) return null;
  const { id, confirmationUrl, linkOpened } = mailbox;

  const open = (): Promise<boolean> =>
    attempt(
      device.openUrl(confirmationUrl).then(() => editor.update('mailboxes', id, { linkOpened: true })),
      'Now create the filter in Gmail',
    );
  return linkOpened ? (
    <TextButton label="Open Gmail’s link again" onPress={open} />
  ) : (
    <Notice tone="warning" icon={MailCheck} onPress={open}>
      Gmail’s link is here. Open it to confirm
    </Notice>
  );
}

function ReplaceAddress(): ReactNode {
  const { send, sync } = useAccountData();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const [busy, setBusy] = useState(false);

  async function replace(): Promise<void> {
    if (!(await confirm(REPLACE))) return;
    setBusy(true);
    await attempt(send({ method: 'POST', path: '/account/forwarding-address' }).then(sync), 'You have a new address');
    setBusy(false);
  }

  return <Button kind="neutral" label="Replace address" busy={busy} onPress={replace} />;
}
