import { memo, type ReactNode } from 'react';
import { SpanBar } from './span-bar';
import type { CalendarRow } from './use-calendar-rows';
import { useRenderRange, type Viewport } from './use-viewport';

export interface RowProps {
  row: CalendarRow;
  top: number;
  viewport: Viewport;
}

export const RowDays = memo(function RowDays({ row, top, viewport }: RowProps): ReactNode {
  const spans = useRenderRange(viewport, ({ firstDay, endDay }) =>
    row.spans().filter(({ from, to }) => to > firstDay && from < endDay),
  );
  return spans.map((span) => <SpanBar key={span.record.id} span={span} rowTop={top} viewport={viewport} />);
});
