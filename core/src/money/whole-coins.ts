import { z } from 'zod';
import type { Edit } from '../edits/edit';
import { sum } from '../records/fields';
import { kinds } from '../records/kinds';
import { fieldRefusal } from '../refusal';
import { type Cents, isInWholeCoins } from './cents';

/** Refuses, by its name, an amount that the currency cannot pay, such as half a yen. */
export function refusePartCoins(amounts: Record<string, Cents | undefined>, currency: string): void {
  for (const [name, amount = 0] of Object.entries(amounts))
    if (!isInWholeCoins(amount, currency)) throw fieldRefusal(name, `An amount in ${currency} has no decimals`);
}

/** The well-formed amounts among an edit's fields. */
export function amountsIn({ kind, fields = {} }: Edit): Record<string, Cents | undefined> {
  const amounts = Object.entries(kinds[kind].create.shape).filter(([name, schema]) => fields[name] && isAmount(schema));
  return Object.fromEntries(amounts.map(([name]) => [name, sum.safeParse(fields[name]).data]));
}

function isAmount(schema: unknown): boolean {
  if (schema instanceof z.ZodDefault || schema instanceof z.ZodNullable) return isAmount(schema.unwrap());
  return schema instanceof z.ZodCodec && schema.in === sum.in;
}
