import { useNavigation } from '@react-navigation/native';
import Landmark from 'lucide-react-native/icons/landmark';
import Mail from 'lucide-react-native/icons/mail';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/badge';
import { useFormat } from '../../ui/format';
import { Rows } from '../../ui/layout';
import { Row } from '../../ui/row';
import { getReviewNoun, useArrivalText, useMailbox, useWaitingMail } from './use-mailbox';

/** The ways to forwarded mail and to what it brings. */
export function BookingMailRows(): ReactNode {
  const { navigate } = useNavigation();
  const mailbox = useMailbox();
  const arrival = useArrivalText();
  const items = useWaitingMail();
  const count = useFormat().count(items.length, getReviewNoun(items));
  return (
    <Rows>
      <Row
        chevron
        icon={Mail}
        title="Connect your bookings"
        subtitle={mailbox ? `Last mail: ${arrival(mailbox.lastMailAt)}` : 'Forward Turo’s mail, and type no trip again'}
        onPress={() => navigate('ConnectBookings')}
      />
      <Row
        chevron
        icon={MailWarning}
        title="Needs review"
        trailing={items.length > 0 && <Badge label={count} tone="warning" />}
        onPress={() => navigate('Review')}
      />
      <Row chevron icon={Landmark} title="Payouts" onPress={() => navigate('Payouts')} />
    </Rows>
  );
}
