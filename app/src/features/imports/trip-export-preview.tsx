import { sortBy } from '@fleet/core/collections';
import type { CarChoice, TripExportReport } from '@fleet/core/imports/upload';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Inbox from 'lucide-react-native/icons/inbox';
import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useRecord } from '../../data/hooks';
import { TextButton } from '../../ui/buttons';
import { Figure } from '../../ui/figures';
import { DayRow } from '../../ui/form/date-fields';
import { dotted, useFormat } from '../../ui/format';
import { Card, Inline, Rows, SectionTitle } from '../../ui/layout';
import { OptionSheet } from '../../ui/pickers/option-sheet';
import { Row } from '../../ui/row';
import { useShortened } from '../../ui/use-shortened';
import { useCarOptions } from '../vehicles/car-options';
import { Problems } from './problems';
import type { Upload } from './use-upload';

type FileCar = TripExportReport['cars'][number];

export function TripExportPreview({
  report,
  upload: { choices, choose },
}: {
  report: TripExportReport;
  upload: Upload;
}): ReactNode {
  const format = useFormat();
  const fleet = useCarOptions();
  const [changing, setChanging] = useState<FileCar>();
  const cars = useShortened(
    sortBy(report.cars, ({ choice }) => (choice === 'unassigned' ? 0 : choice === 'add' ? 1 : 2)),
    8,
    'car',
  );
  const month = (day: string): string => format.date(day, { month: 'short', year: 'numeric' });
  const isWhole = !report.problems.some(({ unreadable }) => unreadable);
  return (
    <>
      <Card gap={8}>
        <Row
          icon={FileSpreadsheet}
          tone="accent"
          title="Trip earnings export"
          subtitle={`${month(report.period.from)} – ${month(report.period.to)}`}
        />
        <Figure
          variant="hero"
          label={isWhole ? 'Total earnings, the same as in your file' : 'Total of the rows that can be read'}
          value={report.total}
        />
        <Inline spread wrap>
          <Figure label="New trips" value={format.number(report.created)} />
          <Figure label="Changed" value={format.number(report.updated)} />
          <Figure label="Already here" value={format.number(report.unchanged)} />
        </Inline>
      </Card>
      <SectionTitle title="Cars in this file" />
      <Rows>
        {cars.shown.map((car) => (
          <FileCarRow key={car.key} car={car} onChange={() => setChanging(car)} />
        ))}
        {cars.more}
      </Rows>
      <Rows>
        <DayRow
          label="Already paid, if ended before"
          value={choices.paidBefore ?? report.paidBefore}
          onChange={(paidBefore) => choose({ paidBefore })}
        />
      </Rows>
      <Problems problems={report.problems.filter(({ unreadable }) => !unreadable)} />
      {changing && (
        <OptionSheet<CarChoice>
          title={dotted(changing.name ?? 'No car named', changing.plate)}
          options={[
            ...(changing.key ? [{ value: 'add', label: 'Add as a new car' }] : []),
            ...fleet,
            { value: 'unassigned', label: 'Decide later' },
          ]}
          value={changing.choice}
          onChange={(choice) => choose({ cars: { ...choices.cars, [changing.key]: choice } })}
          onClose={() => setChanging(undefined)}
        />
      )}
    </>
  );
}

function FileCarRow({ car, onChange }: { car: FileCar; onChange(): void }): ReactNode {
  const format = useFormat();
  const own = useRecord('vehicles', car.choice);
  const looks = {
    add: { icon: Plus, tone: 'info', fate: 'will be added' },
    unassigned: { icon: Inbox, tone: 'warning', fate: 'which car is it?' },
    linked: { icon: Link, tone: 'accent', fate: `is your ${own?.name ?? 'car'}` },
  } as const;
  const { fate, ...look } = looks[car.choice === 'add' || car.choice === 'unassigned' ? car.choice : 'linked'];
  const title = car.name ?? 'No car named';
  return (
    <Row
      {...look}
      title={title}
      subtitle={`${dotted(car.plate, fate)}\n${dotted(format.count(car.trips, 'trip'), format.money(car.total))}`}
      trailing={<TextButton label="Change" hint={car.plate ?? title} onPress={onChange} />}
    />
  );
}
