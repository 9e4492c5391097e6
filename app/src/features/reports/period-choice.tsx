import { isSame } from '@fleet/core/collections';
import { type Preset, quarterPresets, recentPresets } from '@fleet/core/reports/periods';
import { type Day, earlierOf, laterOf, type Period } from '@fleet/core/time/days';
import { type ReactNode, useState } from 'react';
import { useToday } from '../../data/hooks';
import { Button } from '../../ui/buttons';
import { useFormat } from '../../ui/format';
import { Rows } from '../../ui/layout';
import { DaySheet } from '../../ui/pickers/date-sheets';
import { ChoiceGrid } from '../../ui/pickers/grid';
import { ValueRow } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { type Choice, ChoiceChip, type OpenChoice } from './choice-chip';
import { usePeriodName } from './scope-names';

export function PeriodChoice(choice: Choice<Period>): ReactNode {
  return <ChoiceChip label={usePeriodName(choice.value)} sheet={PeriodOptions} {...choice} />;
}

function PeriodOptions({ value, onChange, onClose }: OpenChoice<Period>): ReactNode {
  const today = useToday();
  const [draft, setDraft] = useState(value);

  function choose(period: Period): void {
    onClose();
    onChange(period);
  }

  const gridOf = (presets: Preset[], columns: number): ReactNode => (
    <ChoiceGrid
      columns={columns}
      options={presets.map(({ name }) => ({ value: name, label: name }))}
      value={presets.find(({ period }) => isSame(period, draft))?.name ?? ''}
      onChange={(chosen) => choose(presets.find(({ name }) => name === chosen)?.period ?? draft)}
    />
  );
  return (
    <Sheet title="Period" onClose={onClose}>
      {gridOf(recentPresets(today), 2)}
      {gridOf(quarterPresets(today), 4)}
      <Rows>
        <DayRow
          label="Start date"
          value={draft.from}
          onChange={(from) => setDraft({ from, to: laterOf(from, draft.to) })}
        />
        <DayRow
          label="End date"
          value={draft.to}
          onChange={(to) => setDraft({ from: earlierOf(draft.from, to), to })}
        />
      </Rows>
      <Button label="Use these dates" onPress={() => choose(draft)} />
    </Sheet>
  );
}

function DayRow({ label, value, onChange }: Choice<Day> & { label: string }): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ValueRow label={label} value={useFormat().fullDay(value)} onPress={() => setOpen(true)} />
      {isOpen && <DaySheet title={label} value={value} onChange={onChange} onClose={() => setOpen(false)} />}
    </>
  );
}
