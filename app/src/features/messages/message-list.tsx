import type { Message } from '@fleet/core/messages/message';
import { dayIn } from '@fleet/core/time/zones';
import { memo, type ReactNode, useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet } from 'react-native';
import { useAccount } from '../../data/hooks';
import { TextButton } from '../../ui/buttons';
import { useFormat } from '../../ui/format';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { size } from '../../ui/theme';
import { Bubble } from './bubble';
import { NotSent } from './not-sent';

const AT_FIRST = 6;
const AT_A_TIME = 30;

/** The end of the thread, oldest first. It follows what arrives. */
export function MessageList({ messages }: { messages: Message[] }): ReactNode {
  const list = useRef<ScrollView>(null);
  const [hidden, setHidden] = useState(Math.max(0, messages.length - AT_FIRST));
  const newest = messages.at(-1);
  const announcedId = useRef(newest?.id);
  const isLookingBack = useRef(false);

  useEffect(() => {
    if (!newest || newest.id === announcedId.current) return;
    announcedId.current = newest.id;
    isLookingBack.current = false;
    if (newest.sender !== 'host') AccessibilityInfo.announceForAccessibility(newest.body);
  }, [newest]);

  function keepEndInSight(): void {
    if (!isLookingBack.current) list.current?.scrollToEnd({ animated: false });
  }

  function showEarlier(): void {
    isLookingBack.current = true;
    setHidden(Math.max(0, hidden - AT_A_TIME));
  }

  return (
    <ScrollView
      ref={list}
      tabIndex={0}
      contentContainerStyle={styles.thread}
      onContentSizeChange={keepEndInSight}
      onLayout={keepEndInSight}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
    >
      {hidden > 0 && <TextButton label="Earlier messages" onPress={showEarlier} />}
      {messages.slice(hidden).map((message, at) => (
        <Entry key={message.id} message={message} before={at > 0 ? messages[hidden + at - 1] : undefined} />
      ))}
    </ScrollView>
  );
}

function handoverOf({ handTo, agentName }: Message): string {
  if (handTo === 'person') return 'You asked for a person';
  return agentName ? `${agentName} closed the conversation` : 'You went back to the assistant';
}

const Entry = memo(function Entry({ message, before }: { message: Message; before: Message | undefined }): ReactNode {
  const format = useFormat();
  const { timezone } = useAccount();
  const day = dayIn(message.sentAt, timezone);
  const startsDay = !before || dayIn(before.sentAt, timezone) !== day;
  return (
    <Stack style={styles.entry}>
      {startsDay && (
        <Text variant="label" color="muted" align="center">
          {format.nearDay(day)}
        </Text>
      )}
      {message.body ? <Bubble message={message} /> : null}
      {message.handTo && (
        <Stack gap={4} align="center">
          <Text variant="caption" align="center">
            {handoverOf(message)}
          </Text>
          <NotSent id={message.id} />
        </Stack>
      )}
    </Stack>
  );
});

const styles = StyleSheet.create({
  thread: { flexGrow: 1, justifyContent: 'flex-end' },
  entry: { paddingBottom: size.gap },
});
