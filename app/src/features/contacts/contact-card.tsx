import { type Contact, linksTo } from '@fleet/core/contacts/contact';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useClient } from '../../data/hooks';
import { Button } from '../../ui/buttons';
import { dotted } from '../../ui/format';
import { Card, Inline, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';
import { WaitingMarkLine } from '../offline/waiting-mark';

export function ContactCard({ contact, caption }: { contact: Contact; caption: string }): ReactNode {
  const { openUrl } = useClient().device;
  const toast = useToast();
  const { call, text, mail } = linksTo(contact);
  const ways = [
    { label: 'Call', icon: Phone, url: call },
    { label: 'Text', icon: MessageSquare, url: text },
    { label: 'Email', icon: Mail, url: mail },
  ];
  const open = (url: string): Promise<void> =>
    openUrl(url).catch(() => toast({ text: 'No app on this phone can do that.' }));
  return (
    <Card>
      <Stack gap={4}>
        <Text variant="caption">{caption}</Text>
        <Text selectable>{dotted(contact.phone, contact.email) || 'No phone or email yet'}</Text>
        {contact.notes ? (
          <Text selectable color="muted">
            {contact.notes}
          </Text>
        ) : null}
        <WaitingMarkLine id={contact.id} />
      </Stack>
      {ways.some(({ url }) => url) && (
        <Inline wrap>
          {ways.map(
            ({ url, ...way }) =>
              url && <Button key={way.label} small kind="secondary" onPress={() => open(url)} {...way} />,
          )}
        </Inline>
      )}
    </Card>
  );
}
