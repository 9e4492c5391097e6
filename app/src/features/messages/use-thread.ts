import { type Thread, unreadCount } from '@fleet/core/messages/thread';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useEditor, useRecords } from '../../data/hooks';

/** There is none until the first message. */
export const useThread = (): Thread | undefined => useRecords('threads').values()[0];

export function useUnreadMessages(): number {
  const messages = useRecords('messages');
  const thread = useThread();
  return useMemo(() => unreadCount(messages.values(), thread), [messages, thread]);
}

/** Marks what arrives as read, for as long as the screen is in front. */
export function useMarkRead(): void {
  const editor = useEditor();
  const { id, messageCount } = useThread() ?? {};
  const hasUnread = useUnreadMessages() > 0;
  const isFocused = useIsFocused();
  useEffect(() => {
    // If this cannot be saved, the badge stays, which is not worth an error.
    if (id && hasUnread && isFocused) editor.update('threads', id, { readUpTo: messageCount }).catch(() => {});
  }, [editor, id, messageCount, hasUnread, isFocused]);
}
