import { groupBy } from '@fleet/core/collections';
import { asImported, canBeAdded, canBeTicked, choosingFor } from '@fleet/core/statements/choices';
import type { RowChoice, StatementReport, StatementRow } from '@fleet/core/statements/report';
import { type ReactNode, useMemo, useState } from 'react';
import { useToday } from '../../data/hooks';
import { TextButton } from '../../ui/buttons';
import { List } from '../../ui/list';
import { matcherFor, SearchBox } from '../../ui/search';
import { Text } from '../../ui/text';
import { FileCars } from '../imports/file-cars';
import type { PreviewProps } from '../imports/file-view';
import { PaidBefore } from '../imports/paid-before';
import { Problems } from '../imports/problems';
import { CarlessRows } from './carless-rows';
import { BulkChoices, RowChoiceSheet } from './row-choices';
import { StatementLine } from './statement-line';
import { StatementSummary } from './statement-summary';
import { rowNouns, sectionOf, sectionTitles } from './statement-words';

export function StatementPreview({ report, upload, above, below }: PreviewProps<StatementReport>): ReactNode {
  const { kind } = report;
  const { rowChoices, chooseRows } = upload;
  const today = useToday();
  const [query, setQuery] = useState('');
  const [openRow, setOpenRow] = useState<StatementRow>();
  const rows = useMemo(() => asImported(report.rows, rowChoices), [report.rows, rowChoices]);
  const found = useMemo(() => {
    const matches = matcherFor(query);
    return rows.filter(({ description }) => matches(description));
  }, [rows, query]);
  const hasCategories = kind === 'bank_statement' || kind === 'expense_sheet';

  const applyChoice = (targetRows: StatementRow[], choice: Partial<RowChoice>): void =>
    chooseRows((currentChoices) => choosingFor(targetRows, choice, currentChoices));
  const bySection = groupBy(found, ({ standing }) => sectionOf[standing]);
  const sections = sectionTitles.map((title) => {
    const items = bySection.get(title) ?? [];
    const ticked = items.some((row) => !row.ticked);
    // Each suspected duplicate needs a look of its own.
    const action = title !== 'Check these' && items.some(canBeTicked) && (
      <TextButton
        label={ticked ? 'Tick all' : 'Untick all'}
        hint={`under ${title}`}
        onPress={() => applyChoice(items, { ticked })}
      />
    );
    return { title, items, action };
  });

  const header = (
    <>
      {above}
      <StatementSummary report={report} rows={rows} upload={upload} />
      <CarlessRows rows={rows} kind={kind} />
      <FileCars cars={report.cars} noun={rowNouns[kind]} canAdd={kind !== 'toll_statement'} upload={upload} />
      {kind === 'trip_sheet' && (
        <PaidBefore proposed={today} hasStatusColumn={report.layout.columns.status !== undefined} upload={upload} />
      )}
      <Problems problems={report.problems.filter(({ unreadable }) => !unreadable)} />
      {rows.length > 0 && <SearchBox label="Search the rows" value={query} onChange={setQuery} />}
      {(hasCategories || report.cars.length === 0) && (
        <BulkChoices
          hasCategories={hasCategories}
          rows={found.filter((row) => row.ticked && canBeAdded(row))}
          onChoose={applyChoice}
        />
      )}
    </>
  );
  return (
    <>
      <List
        header={header}
        footer={below}
        sections={sections}
        inSight={6}
        keyOf={({ row }) => String(row)}
        renderItem={(row) => (
          <StatementLine
            row={row}
            kind={kind}
            onTick={() => applyChoice([row], { ticked: !row.ticked })}
            onChange={hasCategories ? () => setOpenRow(row) : undefined}
          />
        )}
        empty={
          <Text color="muted" align="center">
            {rows.length > 0 ? 'Nothing matches.' : 'No row can be read yet. Check the columns above.'}
          </Text>
        }
      />
      {openRow && (
        <RowChoiceSheet row={openRow} rows={rows} onChoose={applyChoice} onClose={() => setOpenRow(undefined)} />
      )}
    </>
  );
}
