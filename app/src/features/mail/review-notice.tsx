import { useNavigation } from '@react-navigation/native';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import type { ReactNode } from 'react';
import { useFormat } from '../../ui/format';
import { Notice } from '../../ui/notice';
import { useWaitingMail } from './use-mailbox';

export function ReviewNotice(): ReactNode {
  const { navigate } = useNavigation();
  const format = useFormat();
  const { length } = useWaitingMail();
  if (length === 0) return null;
  return (
    <Notice tone="warning" icon={MailWarning} onPress={() => navigate('Review')}>
      {format.count(length, 'mail needs', 'mails need')} review
    </Notice>
  );
}
