import { type ReactNode, useState } from 'react';
import { Badge } from '../../ui/badge';
import { Card, Inline, SectionTitle } from '../../ui/layout';
import { Segmented } from '../../ui/segmented';
import { Text } from '../../ui/text';

const TURO_SENDER = 'noreply@mail.turo.com';
const providers = ['Gmail', 'Outlook', 'iCloud', 'Other'] as const;
type Provider = (typeof providers)[number];

const steps: Record<Provider, string[]> = {
  Gmail: [
    'On a computer, open Gmail’s settings, then “Forwarding and POP/IMAP”, and add your address from above.',
    'Gmail sends a link, which appears on this screen. Open it to confirm.',
    `Under “Filters”, create one for mail from ${TURO_SENDER}, and choose “Forward it to” your address.`,
  ],
  Outlook: [
    'In Outlook on the web, open Settings, Mail, Rules, and add a rule.',
    `Make its condition “From” ${TURO_SENDER}.`,
    'Make its action “Redirect to” your address from above, and save.',
  ],
  iCloud: [
    'In Mail on iCloud.com, open Settings, Rules, and add a rule.',
    `Choose “is from” and enter ${TURO_SENDER}.`,
    'Choose “Forward to” and paste your address from above.',
  ],
  Other: [
    'Find the rules or filters in your mail’s settings.',
    `Add one that forwards mail from ${TURO_SENDER} to your address from above.`,
    'If there are none, forward each of Turo’s mails by hand.',
  ],
};

export function ForwardingSteps(): ReactNode {
  const [provider, setProvider] = useState<Provider>('Gmail');
  return (
    <>
      <SectionTitle title="Set it up once" />
      <Segmented options={providers} value={provider} onChange={setProvider} />
      <Card>
        {steps[provider].map((step, at) => (
          <Inline key={step} gap={12} align="flex-start">
            <Badge label={String(at + 1)} tone="accent" />
            <Text selectable>{step}</Text>
          </Inline>
        ))}
        <Text variant="caption">Older bookings can be forwarded by hand, one by one or as attachments.</Text>
      </Card>
    </>
  );
}
