import type { Cents } from '@fleet/core/money/cents';
import { taxYearFor } from '@fleet/core/reports/periods';
import type { CarRow, Report } from '@fleet/core/reports/report';
import type { ReportScope } from '@fleet/core/reports/scope';
import { summaryPrintout } from '@fleet/core/reports/summary-printout';
import { useNavigation } from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../data/hooks';
import { Button } from '../../ui/buttons';
import { Money } from '../../ui/figures';
import { useFormat } from '../../ui/format';
import { Inline, Rows, SectionTitle } from '../../ui/layout';
import { List } from '../../ui/list';
import { EmptyState } from '../../ui/notice';
import { useIsOnScreen } from '../../ui/out-of-sight';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { TotalsCard } from '../finances/totals-card';
import { useCarName } from '../vehicles/use-car-name';
import { BasisChoice } from './basis-choice';
import { CarsChoice } from './cars-choice';
import { Caveats } from './caveats';
import { ExportButton } from './export-button';
import { PeriodChoice } from './period-choice';
import { usePeriodName } from './scope-names';
import { useOpenTotal } from './use-open-total';
import { useReport } from './use-report';

export function ReportView({ scope, onChange }: { scope: ReportScope; onChange(scope: ReportScope): void }): ReactNode {
  const { navigate } = useNavigation();
  const report = useReport(scope);
  const isEmpty = report.entries.length === 0;
  const header = (
    <>
      <Inline wrap gap={6}>
        <PeriodChoice value={scope.period} onChange={(period) => onChange({ ...scope, period })} />
        <CarsChoice value={report.vehicleIds} onChange={(vehicleIds) => onChange({ ...scope, vehicleIds })} />
        <BasisChoice value={scope.basis} onChange={(basis) => onChange({ ...scope, basis })} />
      </Inline>
      <Overview report={report} />
      <Caveats report={report} />
      {!isEmpty && <Lines title="Income by kind" report={report} side="income" />}
      {!isEmpty && <Lines title="Expenses by category" report={report} side="expenses" />}
    </>
  );
  return (
    <List
      header={header}
      sections={[{ title: 'Totals by car', items: isEmpty ? [] : report.cars }]}
      inSight={0}
      keyOf={({ vehicleId, name }) => vehicleId ?? name}
      renderItem={(row) => <CarTotalsRow report={report} row={row} />}
      empty={
        <EmptyState icon={Inbox} title="Nothing in this period" text="Choose another above, or bring in your trips.">
          <Button kind="secondary" label="Import a file" onPress={() => navigate('Import')} />
        </EmptyState>
      }
    />
  );
}

function CarTotalsRow({ report, row }: { report: Report; row: CarRow }): ReactNode {
  const { money } = useFormat();
  const open = useOpenTotal(report);
  const { vehicleId, only, name, income, expenses, net, netBefore } = row;
  return (
    <Row
      title={useCarName(vehicleId) ?? name}
      subtitle={`${money(income)}\u00a0in · ${money(expenses)}\u00a0out`}
      trailing={<Compared report={report} amount={net} before={netBefore} />}
      onPress={() => open({ vehicleId, only })}
    />
  );
}

function Overview({ report }: { report: Report }): ReactNode {
  const { navigate } = useNavigation();
  const { money } = useFormat();
  const open = useOpenTotal(report);
  const { period, basis, vehicleIds, total, before } = report;
  const nameBefore = usePeriodName(before.period);
  const year = taxYearFor(period, useToday());
  const openTaxSummary = (): void => navigate('TaxSummary', { year, basis, vehicleIds });
  return (
    <>
      <TotalsCard label={`${usePeriodName(period)} net`} totals={total} onPress={(only) => open({ only })}>
        {!before.isEmpty && (
          <Text variant="caption">
            The period before, {nameBefore}: {money(before.net)} net, from {money(before.income)} in and{' '}
            {money(before.expenses)} out.
          </Text>
        )}
      </TotalsCard>
      <Inline wrap>
        <View style={styles.action}>
          <Button small kind="secondary" label="Tax summary" onPress={openTaxSummary} />
        </View>
        <View style={styles.action}>
          <ExportButton small kind="summary" report={report} summaryOf={summaryPrintout} />
        </View>
      </Inline>
    </>
  );
}

const LINES_IN_SIGHT = 3;

function Lines({ title, report, side }: { title: string; report: Report; side: 'income' | 'expenses' }): ReactNode {
  const open = useOpenTotal(report);
  const shown = report[side].slice(0, useIsOnScreen() ? undefined : LINES_IN_SIGHT);
  if (shown.length === 0) return null;
  return (
    <>
      <SectionTitle title={title} />
      <Rows>
        {shown.map(({ key, name, ...amounts }) => (
          <Row
            key={key}
            title={name}
            trailing={<Compared report={report} {...amounts} />}
            onPress={() => open({ only: side, line: key })}
          />
        ))}
      </Rows>
    </>
  );
}

function Compared({ report, amount, before }: { report: Report; amount: Cents; before: Cents }): ReactNode {
  const { money } = useFormat();
  return (
    <>
      <Money amount={amount} />
      {!report.before.isEmpty && <Text variant="caption">was {money(before)}</Text>}
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
