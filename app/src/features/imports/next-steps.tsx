import { useNavigation } from '@react-navigation/native';
import Landmark from 'lucide-react-native/icons/landmark';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useRecords } from '../../data/hooks';
import { Rows, SectionTitle } from '../../ui/layout';
import { Row } from '../../ui/row';
import { useMailbox } from '../mail/use-mailbox';

/** What a trip export cannot bring, until the host has set it up. */
export function NextSteps({ onPickFile }: { onPickFile(): void }): ReactNode {
  const { navigate } = useNavigation();
  const hasMail = useMailbox() !== undefined;
  const hasLedger = useRecords('payouts')
    .values()
    .some(({ inLedger }) => inLedger);
  if (hasMail && hasLedger) return null;
  return (
    <>
      <SectionTitle title="Next" />
      <Rows>
        {!hasMail && (
          <Row
            chevron
            icon={Mail}
            title="Connect your bookings"
            subtitle="Forward Turo’s mail, and new trips add themselves."
            onPress={() => navigate('ConnectBookings')}
          />
        )}
        {!hasLedger && (
          <Row
            chevron
            icon={Landmark}
            title="Add Turo’s ledger"
            subtitle="Its earnings_export file says when each trip was paid."
            onPress={onPickFile}
          />
        )}
      </Rows>
    </>
  );
}
