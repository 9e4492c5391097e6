import type { StatementReport } from '@fleet/core/statements/report';
import { listed } from '@fleet/core/wording';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../ui/buttons';
import { useFormat } from '../../ui/format';
import type { ResultProps } from '../imports/file-view';
import { carsAdded, Imported, SeeProfitButton } from '../imports/imported';
import { CarlessResult } from './carless-rows';
import { rowNouns } from './statement-words';

export function StatementResult({ report, upload }: ResultProps<StatementReport>): ReactNode {
  const { navigate } = useNavigation();
  const format = useFormat();
  const { kind, created, updated, unchanged, leftOut, removed, total, refunded, lastDay } = report;
  const rest = Object.entries({ changed: updated, 'already here': unchanged, 'left out': leftOut })
    .filter(([, count]) => count > 0)
    .map(([fate, count]) => `${format.number(count)} ${fate}`);
  const lines = [
    `${format.count(created, `new ${rowNouns[kind]}`)}, ${format.money(total)} in all.`,
    rest.length > 0 && `${listed(rest)}.`,
    removed > 0 && `${format.count(removed, 'top-up')} taken out of your expenses.`,
    refunded > 0 && `${format.money(refunded)} of refunds taken off.`,
    carsAdded(report.cars, format),
  ];
  return (
    <>
      <Imported report={report} text={lines.filter(Boolean).join('\n')}>
        {kind === 'toll_statement' ? (
          <Button label="See tolls to claim" onPress={() => navigate('TollsToClaim')} />
        ) : (
          lastDay && <SeeProfitButton lastDay={lastDay} />
        )}
      </Imported>
      <CarlessResult upload={upload} />
    </>
  );
}
