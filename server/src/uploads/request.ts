import { Refusal, validOrRefused } from '@fleet/core/refusal';
import { type StatementChoices, statementChoices } from '@fleet/core/statements/report';
import type { RequestContext } from '../http/routes';

const MALFORMED = 'Send a form with the file as “file”, and JSON as “choices”';

/** The body is the file's bytes or, where the host's choices come with it, a form of `file` and `choices`. */
export async function uploadedIn({ req }: RequestContext): Promise<{ bytes: Uint8Array; choices: StatementChoices }> {
  if (!req.header('Content-Type')?.startsWith('multipart/form-data'))
    return { bytes: new Uint8Array(await req.arrayBuffer()), choices: {} };

  const { file, json } = await req
    .formData()
    .then((form) => ({ file: form.get('file'), json: JSON.parse(String(form.get('choices') ?? '{}')) as unknown }))
    .catch(() => ({ file: undefined, json: undefined }));
  if (!file || typeof file === 'string') throw new Refusal('bad_request', MALFORMED);
  return { bytes: new Uint8Array(await file.arrayBuffer()), choices: validOrRefused(statementChoices.safeParse(json)) };
}
