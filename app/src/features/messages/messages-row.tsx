import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/badge';
import { Row } from '../../ui/row';
import { useUnreadMessages } from './use-thread';

export function MessagesRow(): ReactNode {
  const { navigate } = useNavigation();
  const unread = useUnreadMessages();
  return (
    <Row
      chevron
      icon={MessageCircle}
      title="Messages"
      subtitle="Quick answers, or a person"
      trailing={unread > 0 && <Badge tone="accent" label={`${unread} unread`} />}
      onPress={() => navigate('Messages')}
    />
  );
}
