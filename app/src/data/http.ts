import { VERSION_HEADER } from '@fleet/core/records/changes-page';
import { Refusal } from '@fleet/core/refusal';
import type { Network } from '../device/device';

export interface Request {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  query?: Record<string, string | undefined>;
  headers?: Record<string, string>;
  json?: unknown;
  file?: Blob | Uint8Array;
  /** The reply is a file, and comes back as `bytes`. */
  wantsBytes?: boolean;
  timeoutMs?: number;
}

export interface Reply {
  json: unknown;
  bytes?: Uint8Array;
  /** The version of the write, if the request was one. */
  version: number;
}

/** Rejects with a `Refusal` when the server says no, and with `NoAnswer` when it is worth asking again. */
export type Send = (request: Request) => Promise<Reply>;

const reasons = {
  network: 'No connection to the server',
  timeout: 'The server is taking too long',
  server: 'The server is not answering',
  unreadable: 'This version of the app cannot read the server’s reply. Update the app.',
};

export class NoAnswer extends Error {
  constructor(readonly reason: keyof typeof reasons) {
    super(reasons[reason]);
  }
}

const TIMEOUT_MS = 10_000;

export function createSend(network: Network, serverUrl: string): Send {
  return async ({ method, path, query = {}, headers, json, file, wantsBytes, timeoutMs = TIMEOUT_MS }) => {
    const pairs = Object.entries(query).flatMap(([name, value]) =>
      value ? [`${name}=${encodeURIComponent(value)}`] : [],
    );
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), timeoutMs);
    try {
      const response = await network.fetch(serverUrl + path + (pairs.length > 0 ? `?${pairs.join('&')}` : ''), {
        method,
        headers: { 'Content-Type': file ? 'application/octet-stream' : 'application/json', ...headers },
        body: (file as RequestInit['body']) ?? (json === undefined ? undefined : JSON.stringify(json)),
        signal: timeout.signal,
      });
      if (wantsBytes && response.ok)
        return { json: undefined, version: 0, bytes: new Uint8Array(await response.arrayBuffer()) };
      return await replyOf(response);
    } catch (error) {
      if (error instanceof Refusal || error instanceof NoAnswer) throw error;
      throw new NoAnswer(timeout.signal.aborted ? 'timeout' : 'network');
    } finally {
      clearTimeout(timer);
    }
  };
}

async function replyOf(response: Response): Promise<Reply> {
  if (response.status >= 500) throw new NoAnswer('server');
  const json = response.status === 204 ? undefined : await response.json();
  if (response.ok) return { json, version: Number(response.headers.get(VERSION_HEADER)) };
  // Only our own server can refuse an edit. A proxy or a Wi-Fi login page cannot.
  const { error } = json as { error?: Partial<Refusal> };
  if (!error?.code || !error.message) throw new NoAnswer('server');
  throw new Refusal(error.code, error.message, error.fields);
}
