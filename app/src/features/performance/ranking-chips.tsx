import { addMonths, type Month, monthPeriod, type Period } from '@fleet/core/time/days';
import type { ReactNode } from 'react';
import { useAccount } from '../../data/hooks';
import { Chip } from '../../ui/buttons';
import { Inline } from '../../ui/layout';
import { FilterChip } from '../../ui/pickers/filter-chip';
import { type MeasureName, measures } from './measures';

/** With nothing set, the cars are ranked by one month's net, the best first. */
export interface Ranking {
  measure?: MeasureName;
  /** How many months, up to the chosen one. */
  span?: number | 'year';
  isWorstFirst?: boolean;
}

const spans = [
  ...[3, 6, 12, 24, 36].map((value) => ({ value, label: `${value} months`, detail: 'Up to the chosen month' })),
  { value: 'year' as const, label: 'Since January', detail: 'Of the chosen month’s year' },
];

export function rankingPeriod(month: Month, span: Ranking['span'] = 1): Period {
  const first = span === 'year' ? `${month.slice(0, 4)}-01` : addMonths(month, 1 - span);
  return { from: monthPeriod(first).from, to: monthPeriod(month).to };
}

interface Props {
  ranking: Ranking;
  /** The last cars are a long way down. */
  isLong: boolean;
  onChange(ranking: Ranking): void;
}

export function RankingChips({ ranking, isLong, onChange }: Props): ReactNode {
  const account = useAccount();
  const options = Object.entries(measures).map(([name, { label }]) => ({
    value: name as MeasureName,
    label: label(account),
  }));
  return (
    <Inline wrap>
      <FilterChip
        title="Rank by"
        label="Rank by net"
        anyLabel="Net"
        options={options}
        value={ranking.measure}
        onChange={(measure) => onChange({ ...ranking, measure })}
      />
      <FilterChip<Ranking['span']>
        title="Period"
        label="One month"
        anyLabel="One month"
        options={spans}
        value={ranking.span}
        onChange={(span) => onChange({ ...ranking, span })}
      />
      {(isLong || ranking.isWorstFirst) && (
        <Chip
          role="checkbox"
          label="Worst first"
          selected={ranking.isWorstFirst}
          onPress={() => onChange({ ...ranking, isWorstFirst: !ranking.isWorstFirst })}
        />
      )}
    </Inline>
  );
}
