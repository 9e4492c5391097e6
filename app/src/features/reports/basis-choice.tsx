import { type Basis, bases } from '@fleet/core/reports/scope';
import type { ReactNode } from 'react';
import { OptionSheet } from '../../ui/pickers/option-sheet';
import { type Choice, ChoiceChip, type OpenChoice } from './choice-chip';

const options = (['earned', 'paid'] as const).map((value) => ({
  value,
  label: bases[value].name,
  detail: bases[value].meaning,
}));

export function BasisChoice(choice: Choice<Basis>): ReactNode {
  return <ChoiceChip label={bases[choice.value].name} sheet={BasisOptions} {...choice} />;
}

function BasisOptions(choice: OpenChoice<Basis>): ReactNode {
  return <OptionSheet title="Count money" options={options} {...choice} />;
}
