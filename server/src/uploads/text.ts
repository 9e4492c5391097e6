import { inTurns } from '../in-turns';
import { unreadable } from './table';

const PIECE_BYTES = 64 * 1024;
const encodingsByMark: Record<string, string> = { fffe: 'utf-16le', feff: 'utf-16be' };

/** A file's text. It empties `chunks`, so that the bytes are not held during the import. */
export async function textOf(chunks: Uint8Array[]): Promise<string> {
  const bytes = chunks.splice(0);
  const encoding = encodingsByMark[Buffer.concat(bytes, 2).toString('hex')] ?? 'utf-8';
  const text = await decoded(bytes, encoding).catch(() => decoded(bytes, 'windows-1252'));
  if (!text.trim()) throw unreadable('The file is empty.');
  if (text.includes('\0') || text.startsWith('%PDF')) {
    throw unreadable('This is not a CSV file. If it is a spreadsheet, open it and save or export it as CSV.');
  }
  return text;
}

/** As a stream: in one go, a long file holds up every other request, and Node 20 misreads Windows' € and ’. */
async function decoded(chunks: Uint8Array[], encoding: string): Promise<string> {
  const decoder = new TextDecoder(encoding, { fatal: encoding === 'utf-8' });
  const pieces = await inTurns(piecesOf(chunks), (piece) => decoder.decode(piece, { stream: true }));
  return [...pieces, decoder.decode()].join('');
}

function* piecesOf(chunks: Uint8Array[]): Generator<Uint8Array> {
  for (const chunk of chunks)
    for (let at = 0; at < chunk.length; at += PIECE_BYTES) yield chunk.subarray(at, at + PIECE_BYTES);
}
