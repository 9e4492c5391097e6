import type { z } from 'zod';

export const refusalStatuses = {
  bad_request: 400,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  already_exists: 409,
  car_already_booked: 409,
  changed_meanwhile: 409,
  cursor_unknown: 410,
  too_large: 413,
  invalid: 422,
  read_only: 422,
  unknown_reference: 422,
  unreadable_file: 422,
  ambiguous_dates: 422,
  too_many_tries: 429,
  busy: 503,
} as const;

export type RefusalCode = keyof typeof refusalStatuses;
export type FieldErrors = Record<string, string>;

/** An expected "no", in words that a host can act on. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string,
    readonly fields?: FieldErrors,
  ) {
    super(message);
  }
}

export function isRefusal(error: unknown, code: RefusalCode): boolean {
  return error instanceof Refusal && error.code === code;
}

export function fieldRefusal(field: string, message: string, code: RefusalCode = 'invalid'): Refusal {
  return new Refusal(code, message, { [field]: message });
}

export function schemaRefusal(error: z.ZodError): Refusal {
  const fields: FieldErrors = {};
  for (const issue of error.issues) fields[issue.path.join('.') || 'body'] ??= issue.message;
  const message = Object.entries(fields).map(([field, problem]) => `${field}: ${problem}`);
  return new Refusal('invalid', message.join('; '), fields);
}

export function validOrRefused<Value>(result: z.ZodSafeParseResult<Value>): Value {
  if (!result.success) throw schemaRefusal(result.error);
  return result.data;
}
