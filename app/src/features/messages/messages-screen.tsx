import { sortBy } from '@fleet/core/collections';
import Bot from 'lucide-react-native/icons/bot';
import Headset from 'lucide-react-native/icons/headset';
import { type ReactNode, useMemo } from 'react';
import { useRecords } from '../../data/hooks';
import { Button, Chip } from '../../ui/buttons';
import { Inline, Scrolling } from '../../ui/layout';
import { EmptyState, Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Composer } from './composer';
import { MessageList } from './message-list';
import { useSend } from './use-send';
import { useMarkRead, useThread } from './use-thread';

const starters = ['How much did I make last month?', 'What is due?', 'How do I import my Turo trips?'];

export function MessagesScreen(): ReactNode {
  const records = useRecords('messages');
  const messages = useMemo(() => sortBy(records.values(), ({ position }) => position), [records]);
  const isWithPerson = useThread()?.escalated;
  const send = useSend();
  useMarkRead();

  const footer = (
    <>
      <Inline>
        {isWithPerson ? (
          <Chip icon={Bot} label="Back to the assistant" onPress={() => send({ handTo: 'assistant' })} />
        ) : (
          <Chip icon={Headset} label="Talk to a person" onPress={() => send({ handTo: 'person' })} />
        )}
      </Inline>
      <Composer placeholder={isWithPerson ? 'Write to the support team' : 'Ask the assistant'} />
    </>
  );
  return (
    <Screen fixed title="Messages" footer={footer}>
      {isWithPerson && (
        <Notice tone="info" icon={Headset}>
          A team member will reply here
        </Notice>
      )}
      {messages.length > 0 ? (
        <MessageList messages={messages} />
      ) : (
        <Scrolling>
          <EmptyState
            icon={Bot}
            title="Ask a question"
            text="The assistant is automated. It explains the app, and looks up your figures."
          >
            {starters.map((body) => (
              <Button key={body} small kind="secondary" label={body} onPress={() => send({ body })} />
            ))}
          </EmptyState>
        </Scrolling>
      )}
    </Screen>
  );
}
