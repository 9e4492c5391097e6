import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../ui/format';
import { useTheme } from '../../ui/theme';
import { useUnreadMessages } from './use-thread';

/** Sits at the corner of a tab's icon while there are unread messages. */
export function UnreadDot(): ReactNode {
  const unread = useUnreadMessages();
  const label = useFormat().count(unread, 'unread message');
  const backgroundColor = useTheme().accent;
  return unread > 0 ? <View role="img" aria-label={label} style={[styles.dot, { backgroundColor }]} /> : null;
}

const styles = StyleSheet.create({
  dot: { position: 'absolute', top: 7, left: '50%', marginLeft: 11, width: 10, height: 10, borderRadius: 5 },
});
