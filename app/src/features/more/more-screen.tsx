import { useNavigation } from '@react-navigation/native';
import CircleUser from 'lucide-react-native/icons/circle-user';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { useAccount } from '../../data/hooks';
import { Rows } from '../../ui/layout';
import { Row } from '../../ui/row';
import { TabScreen } from '../../ui/screen';
import { CareMoreRows } from '../../wiring/care';
import { CostsMoreRows } from '../../wiring/costs';
import { MailMoreRows } from '../../wiring/mail';
import { OfflineMoreRows } from '../../wiring/offline';
import { ReportsMoreRows } from '../../wiring/reports';
import { ScheduleMoreRows } from '../../wiring/schedule';
import { StatementsMoreRows } from '../../wiring/statements';
import { SupportMoreRows } from '../../wiring/support';
import { NotAffiliated } from '../account/not-affiliated';

export function MoreScreen(): ReactNode {
  const { navigate } = useNavigation();
  const { email } = useAccount();
  return (
    <TabScreen title="More">
      <Rows>
        <Row
          chevron
          icon={FileSpreadsheet}
          tone="accent"
          title="Import a file"
          subtitle="Turo exports, statements, spreadsheets"
          onPress={() => navigate('Import')}
        />
      </Rows>
      <Rows>
        <Row chevron icon={CircleUser} title="Profile" subtitle={email} onPress={() => navigate('Profile')} />
      </Rows>
      <ScheduleMoreRows />
      <CareMoreRows />
      <MailMoreRows />
      <OfflineMoreRows />
      <ReportsMoreRows />
      <SupportMoreRows />
      <CostsMoreRows />
      <StatementsMoreRows />
      <NotAffiliated />
    </TabScreen>
  );
}
