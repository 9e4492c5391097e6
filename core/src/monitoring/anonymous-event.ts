// The parts of a Sentry event that are read here. The app's SDK and the server's both fit.
interface Frame {
  lineno?: number;
  colno?: number;
}
interface Exception {
  value?: string;
  mechanism?: object;
  stacktrace?: { frames?: Frame[] };
}
interface Event {
  tags?: object;
  contexts?: { response?: { status_code?: number } };
  exception?: { values?: Exception[] };
}

const EVENT = ['event_id', 'timestamp', 'level', 'platform', 'release', 'dist', 'environment', 'sdk', 'debug_meta'];
const TAGS = ['accountId', 'requestId', 'during', 'code'];
const FRAME = ['filename', 'abs_path', 'function', 'lineno', 'colno', 'in_app', 'platform'];

function only(names: string[], source: object = {}): object {
  return Object.fromEntries(Object.entries(source).filter(([name]) => names.includes(name)));
}

/**
 * What may go to Sentry: the kind of error, its place in the code, and the account's id. It is a list of
 * what stays, so nothing that a later SDK adds can slip through. A message never stays, as it can quote data.
 */
export function anonymousEvent<Sent extends Event>(event: Sent): Sent {
  return {
    ...only(EVENT, event),
    tags: { code: event.contexts?.response?.status_code, ...only(TAGS, event.tags) },
    exception: { values: event.exception?.values?.map(anonymousException) },
  } as Event as Sent;
}

function anonymousException(exception: Exception): Exception {
  // The SDK takes any line of a message for a frame if it looks like one, such as "back at 10:30:00".
  const isCode = ({ lineno, colno }: Frame): boolean =>
    lineno !== undefined && colno !== undefined && !new RegExp(`:0*${lineno}:\\d`).test(exception.value ?? '');
  return {
    ...only(['type'], exception),
    mechanism: only(['type', 'handled'], exception.mechanism),
    stacktrace: { frames: exception.stacktrace?.frames?.filter(isCode).map((frame) => only(FRAME, frame)) },
  };
}
