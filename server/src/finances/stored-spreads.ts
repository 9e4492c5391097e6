import type { PackedSpreads } from '@fleet/core/finances/tally';

/**
 * The JSON value of `car_spreads.spreads`. It is normally the base64 of an `Int32Array`, which decodes several times
 * as fast as an array of numbers parses. It is such an array if an amount exceeds 32 bits, and in rows of older releases.
 */
export type StoredSpreads = { int32: string } | PackedSpreads;

export function encodeSpreads(spreads: PackedSpreads): StoredSpreads {
  const integers = new Int32Array(spreads);
  const isLossless = spreads.every((value, index) => value === integers[index]);
  return isLossless ? { int32: Buffer.from(integers.buffer).toString('base64') } : spreads;
}

export function decodeSpreads(stored: StoredSpreads): ArrayLike<number> {
  if (Array.isArray(stored)) return stored;
  const bytes = Buffer.from(stored.int32, 'base64');
  return new Int32Array(bytes.buffer, bytes.byteOffset, bytes.length / Int32Array.BYTES_PER_ELEMENT);
}
