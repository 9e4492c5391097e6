import type { Cents } from '../money/cents';
import { termsOf } from './share';
import { isCorrection, type StatementContent, type StatementSection, sumLines, sumSections } from './statement';

/** The figures that add up to a statement's balance. */
export function summaryOf(statement: StatementContent): { label: string; amount: Cents }[] {
  const { broughtForward, sections, payments } = statement;
  const corrections = sections.filter((section) => isCorrection(section, statement));
  return [
    { label: 'Brought forward', amount: broughtForward },
    { label: 'Share', amount: sumSections(sections) - sumSections(corrections) },
    ...(corrections.length > 0 ? [{ label: 'Corrections', amount: sumSections(corrections) }] : []),
    { label: 'Paid', amount: sumLines(payments) },
  ];
}

/** `40% of profit, was 30% of profit` */
export function termsIn(section: StatementSection): string {
  return section.termsBefore ? `${termsOf(section)}, was ${section.termsBefore}` : termsOf(section);
}

export const CARRIED_FORWARD =
  'Nothing is due. A balance below zero carries forward, and later shares make it up first.';
