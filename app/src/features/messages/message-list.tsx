import type { Message } from '@fleet/core/messages/message';
import { dayIn } from '@fleet/core/time/zones';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useAccount } from '../../data/hooks';
import { useFormat } from '../../ui/format';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { size } from '../../ui/theme';
import { Bubble } from './bubble';
import { NotSent } from './not-sent';

/** The thread, oldest first. It opens at its end, and follows what arrives. */
export function MessageList({ messages }: { messages: Message[] }): ReactNode {
  const list = useRef<FlashListRef<Message>>(null);
  const newest = messages.at(-1);
  const shownId = useRef(newest?.id);

  useEffect(() => {
    if (!newest || newest.id === shownId.current) return;
    shownId.current = newest.id;
    list.current?.scrollToEnd({ animated: false });
    if (newest.sender !== 'host') AccessibilityInfo.announceForAccessibility(newest.body);
  }, [newest]);

  return (
    <FlashList
      ref={list}
      data={messages}
      keyExtractor={({ id }) => id}
      getItemType={({ sender }) => sender}
      renderItem={({ item, index }) => <Entry message={item} before={messages[index - 1]} />}
      maintainVisibleContentPosition={{
        startRenderingFromBottom: true,
        autoscrollToBottomThreshold: 0.2,
        animateAutoScrollToBottom: false,
      }}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
    />
  );
}

function handoverOf({ handTo, agentName }: Message): string {
  if (handTo === 'person') return 'You asked for a person';
  return agentName ? `${agentName} closed the conversation` : 'You went back to the assistant';
}

function Entry({ message, before }: { message: Message; before: Message | undefined }): ReactNode {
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
}

const styles = StyleSheet.create({ entry: { paddingBottom: size.gap } });
