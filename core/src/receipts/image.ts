import { Refusal } from '../refusal';

export const IMAGE_LIMIT = 5 * 1024 * 1024;
export const IMAGE_TOO_LARGE = 'A receipt can be 5 MB at most';

/** A phone scales a photo down to this, which keeps small print legible in a few hundred kilobytes. */
export const RECEIPT_SCALE = { longestSide: 2000, quality: 0.7 } as const;

export interface ImageFormat {
  type: string;
  extension: string;
}

const formats = [
  { type: 'image/jpeg', extension: 'jpg', start: /^\xff\xd8\xff/ },
  { type: 'image/png', extension: 'png', start: /^\x89PNG\r\n/ },
  { type: 'image/webp', extension: 'webp', start: /^RIFF.{4}WEBP/s },
];

/** What an image is by its own first bytes, whatever it is called. Refuses what a receipt cannot be. */
export function formatOf(bytes: Uint8Array): ImageFormat {
  if (bytes.length > IMAGE_LIMIT) throw new Refusal('too_large', IMAGE_TOO_LARGE);
  const head = String.fromCharCode(...bytes.subarray(0, 12));
  const format = formats.find(({ start }) => start.test(head));
  if (!format) throw new Refusal('unreadable_file', 'A receipt must be a JPEG, PNG or WebP picture');
  return format;
}
