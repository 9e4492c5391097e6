import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useRecords } from '../../data/hooks';
import type { ScreenProps } from '../../shell/routes';
import { ContactListScreen } from '../contacts/contact-list-screen';

export function GuestsScreen({ navigation: { navigate } }: ScreenProps<'Guests'>): ReactNode {
  return (
    <ContactListScreen
      title="Guests"
      noun="guest"
      icon={Users}
      purpose="Keep a guest’s number at hand, and see what their trips brought in."
      people={useRecords('guests')}
      onOpen={(id) => navigate('Guest', { id })}
      onAdd={() => navigate('GuestForm', {})}
    />
  );
}
