import { Readable } from 'node:stream';
import { Refusal, validOrRefused } from '@fleet/core/refusal';
import { type StatementChoices, statementChoices } from '@fleet/core/statements/report';
import { HonoRequest } from 'hono/request';
import type { RequestContext } from '../http/routes';

const MALFORMED = 'Send a form with the file as “file”, and JSON as “choices”';

export interface Uploaded {
  chunks: Uint8Array[];
  choices: StatementChoices;
}

const chunksOf = (stream: ReadableStream | null): Promise<Uint8Array[]> => Readable.from(stream ?? []).toArray();

/**
 * The body is the file's bytes or, where the host's choices come with it, a form of `file` and `choices`.
 * It is read from the raw request, as Hono would keep the bytes until the import ends.
 */
export async function uploadedIn({ req }: RequestContext): Promise<Uploaded> {
  if (!req.header('Content-Type')?.startsWith('multipart/form-data'))
    return { chunks: await chunksOf(req.raw.body), choices: {} };

  const { file, json } = await new HonoRequest(req.raw)
    .parseBody()
    .then((form) => ({ file: form.file, json: JSON.parse(String(form.choices ?? '{}')) as unknown }))
    .catch(() => ({ file: undefined, json: undefined }));
  if (!file || typeof file === 'string') throw new Refusal('bad_request', MALFORMED);
  return { chunks: await chunksOf(file.stream()), choices: validOrRefused(statementChoices.safeParse(json)) };
}
