import type { LedgerReport } from '@fleet/core/payouts/ledger-report';
import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';
import { Button } from '../../ui/buttons';
import { Figure } from '../../ui/figures';
import { useFormat } from '../../ui/format';
import { Card, Inline, Rows } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Row, ValueRow } from '../../ui/row';
import type { FileView } from '../imports/file-view';
import { Imported } from '../imports/imported';
import { Problems } from '../imports/problems';

export const ledgerView: FileView<LedgerReport> = { noun: 'row', Preview: LedgerPreview, Result: LedgerResult };

function LedgerPreview({ report }: { report: LedgerReport }): ReactNode {
  const format = useFormat();
  const { period, total, created, unchanged, payouts, paidOut, tripsPaid, unknownTrips, problems } = report;
  return (
    <>
      <Card gap={8}>
        <Row icon={Landmark} tone="accent" title="Turo’s ledger" subtitle={format.period(period)} />
        <Figure variant="hero" label="Earnings in the ledger" value={total} />
        <Inline spread wrap>
          <Figure label="New rows" value={format.number(created)} />
          <Figure label="Already here" value={format.number(unchanged)} />
          <Figure label="Trips now paid" value={format.number(tripsPaid)} />
        </Inline>
      </Card>
      <Rows>
        <ValueRow label={`${format.count(payouts, 'payout')} to your bank`} value={format.money(paidOut)} />
      </Rows>
      {unknownTrips > 0 && (
        <Notice tone="info" icon={Info}>
          {format.count(unknownTrips, 'reservation has', 'reservations have')} no trip here yet. That money counts on
          the day it was paid, until you import the trip earnings export.
        </Notice>
      )}
      <Problems problems={problems.filter(({ unreadable }) => !unreadable)} />
    </>
  );
}

function LedgerResult({ report }: { report: LedgerReport }): ReactNode {
  const { navigate } = useNavigation();
  const format = useFormat();
  const rows = `${format.count(report.created, 'new row')}, ${format.number(report.unchanged)} already here.`;
  return (
    <Imported report={report} text={`${rows}\n${format.count(report.tripsPaid, 'more trip')} marked paid.`}>
      <Button label="See payouts" onPress={() => navigate('Payouts', undefined, { pop: true })} />
    </Imported>
  );
}
