import { useNavigation } from '@react-navigation/native';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactNode } from 'react';
import { Button } from '../../ui/buttons';
import { dotted } from '../../ui/format';
import { idOf, List } from '../../ui/list';
import { EmptyState } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { useSearch } from '../../ui/search';
import { Text } from '../../ui/text';
import { getReviewNoun, useArrivalText, useWaitingMail } from './use-mailbox';

export function ReviewScreen(): ReactNode {
  const { navigate } = useNavigation();
  const waiting = useWaitingMail();
  const arrival = useArrivalText();
  const { matches, box, noMatch } = useSearch(`${getReviewNoun(waiting)}s`, waiting.length);
  const empty = noMatch ?? (
    <EmptyState
      icon={MailCheck}
      title="Nothing to review"
      text="A forwarded mail that cannot be read waits here, so no booking is lost. So does a file in another currency."
    >
      <Button
        kind="secondary"
        label="Connect your bookings"
        onPress={() => navigate('ConnectBookings', undefined, { pop: true })}
      />
    </EmptyState>
  );
  return (
    <Screen fixed title="Needs review">
      {box}
      <List
        sections={[{ items: waiting.filter(({ subject, sender }) => matches(subject, sender)) }]}
        inSight={10}
        keyOf={idOf}
        renderItem={({ id, subject, sender, reason, receivedAt }) => (
          <Row
            chevron
            title={subject || 'No subject'}
            subtitle={dotted(sender, arrival(receivedAt))}
            onPress={() => navigate('ReviewItem', { id })}
          >
            <Text variant="caption" color="warning">
              {reason}
            </Text>
          </Row>
        )}
        empty={empty}
      />
    </Screen>
  );
}
