import { useNavigation } from '@react-navigation/native';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { TollsToClaimScreen } from '../features/tolls/tolls-to-claim-screen';
import { Rows } from '../ui/layout';
import { Row } from '../ui/row';

export type StatementsRoutes = { TollsToClaim: undefined };

export const statementsScreens = { TollsToClaim: TollsToClaimScreen };

export function StatementsMoreRows(): ReactNode {
  const { navigate } = useNavigation();
  return (
    <Rows>
      <Row
        chevron
        icon={Ticket}
        title="Tolls to claim"
        subtitle="What guests have yet to pay back"
        onPress={() => navigate('TollsToClaim')}
      />
    </Rows>
  );
}
