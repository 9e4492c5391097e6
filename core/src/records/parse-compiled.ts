import { z } from 'zod';
import { memoized } from '../collections';

const compileSchema = memoized((schema: z.ZodType) => z.compile(schema));

/** The same as `schema.parse(value)`, and several times as fast once the first call has compiled `schema`. */
export function parseCompiled<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  return compileSchema(schema).parse(value) as Output;
}
