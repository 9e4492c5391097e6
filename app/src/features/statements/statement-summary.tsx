import { tallyOf } from '@fleet/core/statements/choices';
import { roleNames, rolesOf, statementNames } from '@fleet/core/statements/layout';
import type { StatementReport, StatementRow } from '@fleet/core/statements/report';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { type ReactNode, useState } from 'react';
import { TextButton } from '../../ui/buttons';
import { Figure } from '../../ui/figures';
import { dotted, useFormat } from '../../ui/format';
import { Card, Inline, Rows } from '../../ui/layout';
import { Row } from '../../ui/row';
import type { Upload } from '../imports/use-upload';
import { ColumnMapper, spendingNames } from './column-mapper';

interface Props {
  report: StatementReport;
  /** With the host's ticks. */
  rows: StatementRow[];
  upload: Upload;
}

/** What the import comes to, and how the file was read. */
export function StatementSummary({ report, rows, upload }: Props): ReactNode {
  const format = useFormat();
  const [isMapping, setMapping] = useState(false);
  const { kind, layout, header } = report;
  const { created, updated, unchanged, leftOut, total, refunded } = tallyOf(rows);
  const fileRowCount = rows.filter((row) => !row.isFromEarlierFile).length;
  const readings = rolesOf(kind).map((role) => {
    const column = header[layout.columns[role] ?? -1];
    return column && `${roleNames[kind][role]}: “${column.title}”`;
  });
  const source = report.layoutIsRemembered ? 'as last time' : upload.choices.layout ? 'as you set them' : 'as guessed';
  return (
    <>
      <Card gap={8}>
        <Row
          icon={FileSpreadsheet}
          tone="accent"
          title={statementNames[kind]}
          subtitle={format.count(fileRowCount, 'row')}
        />
        <Figure variant="hero" label="Total to add" value={total} />
        <Inline spread wrap>
          <Figure label="Ticked" value={format.number(created + updated)} />
          {refunded > 0 && <Figure label="Less refunds" value={refunded} />}
          <Figure label="Left out" value={format.number(leftOut)} />
          <Figure label="Already here" value={format.number(unchanged)} />
        </Inline>
      </Card>
      <Rows>
        <Row
          title={`Columns, ${source}`}
          subtitle={dotted(
            ...readings,
            kind !== 'trip_sheet' && `Spending: ${spendingNames[layout.spending].toLowerCase()}`,
          )}
          trailing={<TextButton label="Change" hint="columns" onPress={() => setMapping(true)} />}
        />
      </Rows>
      {isMapping && <ColumnMapper report={report} upload={upload} onClose={() => setMapping(false)} />}
    </>
  );
}
