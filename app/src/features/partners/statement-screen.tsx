import { printoutCsv } from '@fleet/core/exports/csv';
import { isoDates } from '@fleet/core/exports/written-dates';
import type { PartnerStatement } from '@fleet/core/partners/statement';
import { statementPrintout } from '@fleet/core/partners/statement-printout';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useAccount, useIsWaiting, useRecords } from '../../data/hooks';
import type { ScreenProps } from '../../shell/routes';
import { DeleteButton } from '../../ui/form/delete-button';
import { dotted, useFormat } from '../../ui/format';
import { GoneScreen } from '../../ui/gone-screen';
import { Rows } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { csvFile, pdfFile } from '../exports/export-files';
import { ExportRow } from '../exports/export-row';
import { StatementList } from './statement-list';

const DELETING = 'Do this only if you have not sent it. You can then issue the month again.';

export function PartnerStatementScreen({ route }: ScreenProps<'PartnerStatement'>): ReactNode {
  const { id } = route.params;
  const statements = useRecords('partnerStatements');
  const format = useFormat();
  const statement = statements.get(id);
  if (!statement) return <GoneScreen kind="partnerStatements" />;

  const { partnerId, partnerName, month, issuedOn } = statement;
  const isLatest = !statements.values().some((other) => other.partnerId === partnerId && other.month > month);
  return (
    <Screen fixed title={format.month(month)}>
      <StatementList
        statement={statement}
        caption={dotted(partnerName, `Issued ${format.day(issuedOn)}`)}
        actions={<Exports statement={statement} />}
        footer={isLatest && <DeleteButton kind="partnerStatements" id={id} warning={DELETING} />}
      />
    </Screen>
  );
}

function Exports({ statement }: { statement: PartnerStatement }): ReactNode {
  const account = useAccount();
  // The server freezes it from its own books, which may know of a trip that this phone does not.
  if (useIsWaiting(statement.id)) {
    return (
      <Notice tone="muted" icon={CloudOff}>
        Waiting to send. Once it reaches the server, its figures are final and you can share it.
      </Notice>
    );
  }
  const partner = statement.partnerName.replace(/[\s"#%*./:<>?\\|]+/g, '-').slice(0, 40);
  const name = `statement-${statement.month}-${partner}`;
  return (
    <Rows>
      <ExportRow
        icon={FileText}
        title="Share as PDF"
        subtitle="To read or print"
        needsConnection
        makeFile={(send) => pdfFile(name, statementPrintout(statement, account), send)}
      />
      <ExportRow
        icon={FileSpreadsheet}
        title="Share as CSV"
        subtitle="For a spreadsheet"
        makeFile={() => csvFile(name, printoutCsv(statementPrintout(statement, account, isoDates)))}
      />
    </Rows>
  );
}
