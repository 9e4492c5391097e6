import { useNavigation } from '@react-navigation/native';
import CircleUser from 'lucide-react-native/icons/circle-user';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Handshake from 'lucide-react-native/icons/handshake';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Settings from 'lucide-react-native/icons/settings';
import Ticket from 'lucide-react-native/icons/ticket';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useAccount } from '../../data/hooks';
import { Rows } from '../../ui/layout';
import { Row } from '../../ui/row';
import { TabScreen } from '../../ui/screen';
import { NotAffiliated } from '../account/not-affiliated';
import { BookingMailRows } from '../mail/booking-mail-rows';
import { MessagesRow } from '../messages/messages-row';
import { RecurringCostsRow } from '../recurring-expenses/recurring-costs-row';

export function MoreScreen(): ReactNode {
  const { navigate } = useNavigation();
  const { email } = useAccount();
  return (
    <TabScreen title="More">
      <Rows>
        <Row chevron icon={ListChecks} title="Tasks" onPress={() => navigate('Tasks')} />
        <Row chevron icon={Users} title="Guests" onPress={() => navigate('Guests')} />
        <Row chevron icon={Handshake} title="Partners" onPress={() => navigate('Partners')} />
        <MessagesRow />
      </Rows>
      <Rows>
        <Row
          chevron
          icon={FileSpreadsheet}
          tone="accent"
          title="Import a file"
          subtitle="Turo exports, statements, spreadsheets"
          onPress={() => navigate('Import')}
        />
        <RecurringCostsRow />
        <Row
          chevron
          icon={Ticket}
          title="Tolls to claim"
          subtitle="What guests have yet to pay back"
          onPress={() => navigate('TollsToClaim')}
        />
      </Rows>
      <BookingMailRows />
      <Rows>
        <Row chevron icon={CircleUser} title="Profile" subtitle={email} onPress={() => navigate('Profile')} />
        <Row
          chevron
          icon={Settings}
          title="Settings"
          subtitle="Notifications, reminders, time zone"
          onPress={() => navigate('Settings')}
        />
      </Rows>
      <NotAffiliated />
    </TabScreen>
  );
}
