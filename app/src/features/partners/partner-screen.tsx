import { owedNow } from '@fleet/core/partners/draft-statement';
import { canHoldShares, roleNames } from '@fleet/core/partners/partner';
import { CARRIED_FORWARD } from '@fleet/core/partners/statement-summary';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../shell/routes';
import { Button, TextButton } from '../../ui/buttons';
import { Figure } from '../../ui/figures';
import { DeleteButton } from '../../ui/form/delete-button';
import { useFormat } from '../../ui/format';
import { GoneScreen } from '../../ui/gone-screen';
import { Card } from '../../ui/layout';
import { EmptyState } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { ContactCard } from '../contacts/contact-card';
import { PaymentRows, ShareRows, StatementRows } from './dealings-rows';
import { useDealings } from './use-dealings';

export function PartnerScreen({ route, navigation: { navigate } }: ScreenProps<'Partner'>): ReactNode {
  const { id } = route.params;
  const dealings = useDealings(id);
  const format = useFormat();
  if (!dealings) return <GoneScreen kind="partners" />;

  const { partner, cars, statements, payments } = dealings;
  const hasDealings = cars.length + statements.length + payments.length > 0;
  const owed = owedNow(dealings);
  const last = statements.at(-1);
  const source = last
    ? `The statement for ${format.month(last.month)}, less what you have paid since.`
    : 'Nothing is due until you issue a statement.';
  const pay = (): void =>
    navigate('PartnerPaymentForm', { defaults: { partnerId: id, amount: owed > 0 ? owed : undefined } });
  return (
    <Screen title={partner.name} action={<TextButton label="Edit" onPress={() => navigate('PartnerForm', { id })} />}>
      {hasDealings && (
        <Card gap={8}>
          <Figure label={owed < 0 ? 'Carried forward' : 'You owe'} value={owed} variant="hero" />
          <Text variant="caption">{owed < 0 ? CARRIED_FORWARD : source}</Text>
          <Button small kind="secondary" label="Record a payment" onPress={pay} />
        </Card>
      )}
      <ContactCard contact={partner} caption={roleNames[partner.role]} />
      {hasDealings && (
        <>
          <StatementRows dealings={dealings} />
          <ShareRows dealings={dealings} />
          <PaymentRows dealings={dealings} />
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
