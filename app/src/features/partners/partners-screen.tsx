import { type Partner, roleNames } from '@fleet/core/partners/partner';
import Handshake from 'lucide-react-native/icons/handshake';
import type { ReactNode } from 'react';
import { useRecords } from '../../data/hooks';
import type { ScreenProps } from '../../shell/routes';
import { ContactListScreen } from '../contacts/contact-list-screen';

const roleOf = ({ role }: Partner): string => roleNames[role];

export function PartnersScreen({ navigation: { navigate } }: ScreenProps<'Partners'>): ReactNode {
  return (
    <ContactListScreen
      title="Partners"
      noun="partner"
      icon={Handshake}
      purpose="Cleaners and mechanics to call, and co-hosts and investors to send statements to."
      people={useRecords('partners')}
      roleOf={roleOf}
      onOpen={(id) => navigate('Partner', { id })}
      onAdd={() => navigate('PartnerForm', {})}
    />
  );
}
