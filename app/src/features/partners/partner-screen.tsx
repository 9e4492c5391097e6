import { canHoldShares, roleNames } from '@fleet/core/partners/partner';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../shell/routes';
import { Button, TextButton } from '../../ui/buttons';
import { DeleteButton } from '../../ui/form/delete-button';
import { GoneScreen } from '../../ui/gone-screen';
import { EmptyState } from '../../ui/notice';
import { OutOfSight } from '../../ui/out-of-sight';
import { Screen } from '../../ui/screen';
import { ContactCard } from '../contacts/contact-card';
import { BalanceCard } from './balance-card';
import { PaymentRows, ShareRows, StatementRows } from './dealings-rows';
import { usePrefetchDraft } from './draft-cache';
import { useDealings } from './use-dealings';

export function PartnerScreen({ route, navigation: { navigate } }: ScreenProps<'Partner'>): ReactNode {
  const { id } = route.params;
  const dealings = useDealings(id);
  usePrefetchDraft(dealings);
  if (!dealings) return <GoneScreen kind="partners" />;

  const { partner, cars, statements, payments } = dealings;
  const hasDealings = cars.length + statements.length + payments.length > 0;
  return (
    <Screen title={partner.name} action={<TextButton label="Edit" onPress={() => navigate('PartnerForm', { id })} />}>
      {hasDealings && <BalanceCard dealings={dealings} />}
      <ContactCard contact={partner} caption={roleNames[partner.role]} />
      {hasDealings && (
        <>
          <StatementRows dealings={dealings} />
          <ShareRows dealings={dealings} />
          <OutOfSight>
            <PaymentRows dealings={dealings} />
          </OutOfSight>
        </>
      )}
      {!hasDealings && canHoldShares(partner) && (
        <EmptyState
          icon={ChartPie}
          title="No share in a car yet"
          text="Give them a percentage of a car’s income or profit, and issue a statement each month."
        >
          <Button label="Add a share" onPress={() => navigate('PartnerShareForm', { defaults: { partnerId: id } })} />
        </EmptyState>
      )}
      <DeleteButton
        kind="partners"
        id={id}
        warning={hasDealings ? 'Their shares, statements and payments go too. This cannot be undone.' : undefined}
      />
    </Screen>
  );
}
