import { sortBy } from '../collections';
import type { Cents } from '../money/cents';
import { REFUND_DAYS } from '../statements/refunds';
import { addDays } from '../time/days';
import { dayOf, type LocalTime } from '../time/zones';

const REVERSAL_PATTERN = /\b(refund(ed)?|revers(al|ed)|adjust(ment|ed)|disputed?|void(ed)?|toll credit)\b/i;

export const describesReversal = (description: string): boolean => REVERSAL_PATTERN.test(description);

/** A toll or a credit on a toll statement. `amount` is unsigned. */
export interface TollTransaction {
  time: LocalTime;
  amount: Cents;
  description: string;
}

export interface ReversalMatch<Toll> {
  toll: Toll;
  /** False if only the amount links the credit to `toll`, so the host has to confirm the match. */
  isConfident: boolean;
}

/** Finds which of one car's `tolls` is reversed by `credit`, in full or in part. */
export function findReversedToll<Toll extends TollTransaction>(
  credit: TollTransaction,
  tolls: Toll[],
): ReversalMatch<Toll> | undefined {
  const lastDay = dayOf(credit.time);
  const firstDay = addDays(lastDay, -REFUND_DAYS);
  const candidates = sortBy(
    tolls.filter(({ amount, time }) => amount >= credit.amount && dayOf(time) >= firstDay && dayOf(time) <= lastDay),
    ({ time }) => time,
    'descending',
  );
  const hasSameTime = ({ time }: Toll): boolean => time === credit.time;
  const hasSameAmount = ({ amount }: Toll): boolean => amount === credit.amount;
  const hasSamePlaza = ({ description }: Toll): boolean =>
    description !== '' && ` ${credit.description} `.includes(` ${description} `);

  const identifiedToll =
    candidates.find((toll) => hasSameTime(toll) && hasSamePlaza(toll) && hasSameAmount(toll)) ??
    candidates.find((toll) => hasSameTime(toll) && hasSamePlaza(toll)) ??
    candidates.find((toll) => hasSamePlaza(toll) && hasSameAmount(toll));
  if (identifiedToll) return { toll: identifiedToll, isConfident: true };

  const isConfident = describesReversal(credit.description);
  const eligibleTolls = isConfident ? candidates : candidates.filter(hasSameAmount);
  const toll =
    eligibleTolls.find((candidate) => hasSameTime(candidate) && hasSameAmount(candidate)) ??
    eligibleTolls.find(hasSameAmount) ??
    eligibleTolls.find(hasSameTime) ??
    eligibleTolls.find(hasSamePlaza);
  return toll && { toll, isConfident };
}
