import { type Logger, pino } from 'pino';

/** An error's message can quote a host's data, so only its type, code and call stack are logged. */
function withoutMessage(error: NodeJS.ErrnoException): object {
  const stack = error.stack?.split('\n').filter((line) => line.startsWith('    at '));
  return { type: error.constructor.name, code: error.code, stack };
}

export function createLog(level: string): Logger {
  return pino({ level, serializers: { err: withoutMessage } });
}
