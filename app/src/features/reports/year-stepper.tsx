import { yearOf } from '@fleet/core/reports/periods';
import type { ReactNode } from 'react';
import { Stepper } from '../../ui/pickers/grid';
import { stepped } from '../../ui/pickers/month-picker';

export function YearStepper({ year, onChange }: { year: number; onChange(year: number): void }): ReactNode {
  return <Stepper title={String(year)} unit="year" onStep={(by) => onChange(yearOf(stepped(`${year}-01`, 12 * by)))} />;
}
