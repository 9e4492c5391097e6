import { yearPeriod } from '@fleet/core/reports/periods';
import { taxPrintout } from '@fleet/core/reports/tax-printout';
import { type TaxItem, type TaxSummary, taxSummaryOf } from '@fleet/core/reports/tax-summary';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { useBooks } from '../../data/hooks';
import type { ScreenProps } from '../../shell/routes';
import { Money } from '../../ui/figures';
import { dotted, useFormat } from '../../ui/format';
import { Inline, Rows, SectionTitle } from '../../ui/layout';
import { List } from '../../ui/list';
import { OutOfSight } from '../../ui/out-of-sight';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { findCarName } from '../vehicles/use-car-name';
import { BasisChoice } from './basis-choice';
import { CarsChoice } from './cars-choice';
import { Caveats } from './caveats';
import { ExportButton } from './export-button';
import { TaxProfitCard } from './tax-profit-card';
import { useOpenTotal } from './use-open-total';
import { useReport } from './use-report';
import { YearStepper } from './year-stepper';

export function TaxSummaryScreen({ route: { params }, navigation }: ScreenProps<'TaxSummary'>): ReactNode {
  const format = useFormat();
  const books = useBooks();
  const report = useReport({ ...params, period: yearPeriod(params.year) });
  const summary = useMemo(() => taxSummaryOf(books, report), [books, report]);
  const header = (
    <>
      <Inline wrap gap={6}>
        <CarsChoice value={summary.vehicleIds} onChange={(vehicleIds) => navigation.setParams({ vehicleIds })} />
        <BasisChoice value={summary.basis} onChange={(basis) => navigation.setParams({ basis })} />
      </Inline>
      <TaxProfitCard summary={summary} />
      <Caveats report={summary} />
      <TaxItems summary={summary} />
    </>
  );
  return (
    <Screen
      fixed
      title="Tax summary"
      footer={<ExportButton kind="tax summary" report={summary} summaryOf={taxPrintout} />}
    >
      <YearStepper year={params.year} onChange={(year) => navigation.setParams({ year })} />
      <List
        header={header}
        sections={[{ title: 'Distance driven on trips', items: summary.distances.cars }]}
        inSight={0}
        keyOf={({ car }) => car.id}
        renderItem={({ car, trips, nights, distance, unmeasured }) => (
          <Row
            title={findCarName(books.vehicles, car.id) ?? car.name}
            subtitle={dotted(format.count(trips, 'trip'), format.count(nights, 'night'))}
            trailing={<Text variant="amount">{unmeasured < trips ? format.distance(distance) : 'Not known'}</Text>}
            onPress={() => navigation.navigate('Vehicle', { id: car.id })}
          >
            {unmeasured > 0 && (
              <Text variant="caption" color="warning">
                No usable readings for {format.count(unmeasured, 'trip')}
              </Text>
            )}
          </Row>
        )}
        empty={
          <Text color="muted" align="center">
            No trip has ended in {params.year}, so there is no distance to show.
          </Text>
        }
      />
    </Screen>
  );
}

function TaxItems({ summary }: { summary: TaxSummary }): ReactNode {
  const { navigate } = useNavigation();
  const format = useFormat();
  const open = useOpenTotal(summary);
  const { scheduleC, toDecide } = summary;

  function openSource(source: TaxItem['source']): void {
    if ('line' in source) open(source);
    else if ('partnerId' in source) navigate('Partner', { id: source.partnerId });
    else navigate('Vehicle', { id: source.vehicleId });
  }

  const rowOf = ({ source, name, day, detail, amount }: TaxItem, number?: string): ReactNode => (
    <Row
      key={name + JSON.stringify(source)}
      title={name}
      subtitle={dotted(number && `Line ${number}`, day && format.day(day), detail)}
      trailing={<Money amount={amount} />}
      onPress={() => openSource(source)}
    />
  );
  return (
    <>
      {scheduleC.length > 0 && <SectionTitle title="By Schedule C line" />}
      <Rows>{scheduleC.map((item) => rowOf(item, item.number))}</Rows>
      <OutOfSight>
        {toDecide.length > 0 && <SectionTitle title="For an accountant to decide" />}
        <Rows>{toDecide.map((item) => rowOf(item))}</Rows>
      </OutOfSight>
    </>
  );
}
