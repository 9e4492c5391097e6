import type { Message } from '@fleet/core/messages/message';
import { toLocal } from '@fleet/core/time/zones';
import Bot from 'lucide-react-native/icons/bot';
import Headset from 'lucide-react-native/icons/headset';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../data/hooks';
import { Tappable } from '../../ui/buttons';
import { dotted, useFormat } from '../../ui/format';
import { Icon } from '../../ui/icon';
import { Divider, Inline, Stack } from '../../ui/layout';
import { fillOf } from '../../ui/style-for';
import { Text } from '../../ui/text';
import { size, useTheme } from '../../ui/theme';
import { AnswerLink } from './answer-link';
import { NotSent } from './not-sent';
import { useSend } from './use-send';

export function Bubble({ message }: { message: Message }): ReactNode {
  const theme = useTheme();
  const { id, sender, agentName, body, topic, link, related, sentAt } = message;
  const time = useFormat().time(toLocal(sentAt, useAccount().timezone));
  const isOwn = sender === 'host';
  const author = { host: 'You', assistant: 'Assistant (automated)', agent: `${agentName} (team member)` }[sender];
  return (
    <Stack gap={4} align={isOwn ? 'flex-end' : 'flex-start'}>
      <Inline gap={5}>
        {!isOwn && <Icon glyph={sender === 'agent' ? Headset : Bot} size={14} />}
        <Text variant="caption">{dotted(author, time)}</Text>
      </Inline>
      <Stack gap={8} style={[styles.bubble, fillOf(isOwn ? theme.accent : theme.card)]}>
        {topic ? <Text variant="strong">{topic}</Text> : null}
        <Text selectable color={isOwn ? 'card' : 'ink'}>
          {body}
        </Text>
        {link && <AnswerLink {...link} />}
        {related.length > 0 && <Related titles={related} />}
      </Stack>
      <NotSent id={id} />
    </Stack>
  );
}

function Related({ titles }: { titles: string[] }): ReactNode {
  const send = useSend();
  return (
    <>
      <Divider />
      <Stack gap={0}>
        <Text variant="caption">Or did you mean</Text>
        {titles.map((title) => (
          <Tappable key={title} onPress={() => send({ body: title })}>
            <Text variant="strong" color="accent">
              {title}
            </Text>
          </Tappable>
        ))}
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '88%', borderRadius: size.radius, paddingHorizontal: 14, paddingVertical: 11 },
});
