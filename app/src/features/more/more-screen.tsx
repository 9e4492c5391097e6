import { useNavigation } from '@react-navigation/native';
import CircleUser from 'lucide-react-native/icons/circle-user';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { useAccount } from '../../data/hooks';
import { Rows } from '../../ui/layout';
import { Row } from '../../ui/row';
import { TabScreen } from '../../ui/screen';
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
          title="Import from Turo"
          subtitle="Your trip earnings export"
          onPress={() => navigate('Import')}
        />
      </Rows>
      <Rows>
        <Row chevron icon={CircleUser} title="Profile" subtitle={email} onPress={() => navigate('Profile')} />
      </Rows>
      <NotAffiliated />
    </TabScreen>
  );
}
