import { type Printout, printout } from '@fleet/core/exports/printout';
import { validOrRefused } from '@fleet/core/refusal';
import { NoAnswer, type Send } from '../../data/http';
import type { OutgoingFile } from '../../device/device';

const PDF_TIMEOUT_MS = 60_000;

export function csvFile(name: string, contents: string): OutgoingFile {
  return { name: `${name}.csv`, type: 'text/csv', contents };
}

/** The server sets the pages, so this needs a connection. */
export async function pdfFile(name: string, contents: Printout, send: Send): Promise<OutgoingFile> {
  const json = validOrRefused(printout.safeEncode(contents));
  const { bytes } = await send({ method: 'POST', path: '/pdf', json, wantsBytes: true, timeoutMs: PDF_TIMEOUT_MS });
  if (!bytes) throw new NoAnswer('server');
  return { name: `${name}.pdf`, type: 'application/pdf', contents: bytes };
}
