import { useNavigation } from '@react-navigation/native';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import type { ReactNode } from 'react';
import { useFormat } from '../../ui/format';
import { Notice } from '../../ui/notice';
import { getReviewNoun, useWaitingMail } from './use-mailbox';

export function ReviewNotice(): ReactNode {
  const { navigate } = useNavigation();
  const format = useFormat();
  const items = useWaitingMail();
  if (items.length === 0) return null;
  const noun = getReviewNoun(items);
  return (
    <Notice tone="warning" icon={MailWarning} onPress={() => navigate('Review')}>
      {format.count(items.length, `${noun} needs`, `${noun}s need`)} review
    </Notice>
  );
}
