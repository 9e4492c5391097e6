import { groupBy } from '@fleet/core/collections';
import {
  isCorrection,
  type StatementContent,
  type StatementLine,
  type StatementSection,
} from '@fleet/core/partners/statement';
import { CARRIED_FORWARD, summaryOf } from '@fleet/core/partners/statement-summary';
import { type ReactNode, useMemo } from 'react';
import { Figure, Money } from '../../ui/figures';
import { dotted, useFormat } from '../../ui/format';
import { Card, Divider, Inline } from '../../ui/layout';
import { List, type Section } from '../../ui/list';
import { Text } from '../../ui/text';
import { LineRow, ShareRow } from './statement-rows';

type Entry = { key: string } & ({ line: StatementLine } | { totalOf: StatementSection });

interface Props {
  statement: StatementContent;
  /** Says whose it is and what state it is in. */
  caption: string;
  /** Goes under the balance. */
  actions?: ReactNode;
  footer?: ReactNode;
}

export function StatementList({ statement, caption, actions, footer }: Props): ReactNode {
  const format = useFormat();
  const sections = useMemo((): Section<Entry>[] => {
    const entriesOf = (lines: StatementLine[], within: string): Entry[] =>
      lines.map((line) => ({ key: within + line.recordId, line }));
    const titleOf = (section: StatementSection): string =>
      dotted(
        isCorrection(section, statement) && 'Correction',
        section.car,
        section.month !== statement.month && format.month(section.month),
      );
    // Two shares in one car and month, when the terms changed halfway, go under one title.
    const ofCars = [...groupBy(statement.sections, titleOf)].map(([title, group]) => ({
      title,
      items: group.flatMap((section) => {
        const key = section.shareId + section.month;
        return [...entriesOf(section.lines, key), { key, totalOf: section }];
      }),
    }));
    return [...ofCars, { title: 'Payments', items: entriesOf(statement.payments, '') }];
  }, [statement, format]);

  const header = (
    <>
      <Card gap={8}>
        <Figure label="Balance" value={statement.balance} variant="hero" />
        <Text variant="caption">
          {dotted(
            caption,
            statement.firstMonth < statement.month && `Covers every month from ${format.month(statement.firstMonth)}`,
          )}
        </Text>
        <Divider />
        {summaryOf(statement).map(({ label, amount }) => (
          <Inline key={label} spread wrap accessible role="group" aria-label={`${label}: ${format.money(amount)}`}>
            <Text>{label}</Text>
            <Money amount={amount} color="ink" />
          </Inline>
        ))}
        {statement.balance < 0 && <Text variant="caption">{CARRIED_FORWARD}</Text>}
      </Card>
      {actions}
    </>
  );
  return (
    <List
      header={header}
      footer={footer}
      sections={sections}
      inSight={9}
      keyOf={({ key }) => key}
      renderItem={(entry) => ('line' in entry ? <LineRow line={entry.line} /> : <ShareRow section={entry.totalOf} />)}
      empty={
        <Text color="muted" align="center">
          No trips, costs or payments in this month.
        </Text>
      }
    />
  );
}
