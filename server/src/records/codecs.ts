import { memoized } from '@fleet/core/collections';
import { type EncodedOf, type Kind, kinds, type RecordOf } from '@fleet/core/records/kinds';
import { parseCompiled } from '@fleet/core/records/parse-compiled';
import { z } from 'zod';

const getEncoder = memoized(reversed);

/** Throws on a record that breaks its schema, which no phone could read. */
export function toRow<K extends Kind>(kind: K, record: RecordOf<K>): EncodedOf<K> {
  return parseCompiled(getEncoder(kinds[kind].record), record) as EncodedOf<K>;
}

const sameBothWays = ['string', 'number', 'boolean', 'enum', 'literal'];

/** A schema that parses as the given one encodes, since Zod compiles only parsing. */
function reversed(schema: z.ZodType): z.ZodType {
  const inner = (part: unknown): z.ZodType => reversed(part as z.ZodType);
  const checks = (schema.def.checks ?? []) as z.core.$ZodCheck<unknown>[];
  if (sameBothWays.includes(schema.type)) return schema;
  if (schema instanceof z.ZodCodec) {
    const { transform, reverseTransform } = schema.def;
    return z.codec(inner(schema.out).check(...checks), inner(schema.in), {
      decode: reverseTransform,
      encode: transform,
    });
  }
  if (checks.length === 0) {
    if (schema instanceof z.ZodDefault) return inner(schema.unwrap());
    if (schema instanceof z.ZodNullable) return inner(schema.unwrap()).nullable();
    if (schema instanceof z.ZodOptional) return inner(schema.unwrap()).optional();
    if (schema instanceof z.ZodUnion) return z.union(schema.options.map(inner));
    if (schema instanceof z.ZodArray) return z.array(inner(schema.element));
    if (schema instanceof z.ZodObject && !schema.def.catchall)
      return z.object(Object.fromEntries(Object.entries(schema.shape).map(([name, part]) => [name, inner(part)])));
  }
  return z.transform((value) => schema.encode(value));
}
