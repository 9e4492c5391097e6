import { crc32, deflateSync } from 'node:zlib';

const PAPER = 246;
const INK = 90;
const LINES = 40;

/** Where a line of a till roll has print, as fractions of its width. */
function printOn(line: number): [from: number, to: number][] {
  if (line === 3 || line === 4) return [[0.28, 0.72]];
  if (line < 9 || line > 33 || line % 3 !== 0) return [];
  return [
    [0.1, 0.3 + ((line * 7) % 5) * 0.07],
    [0.76, 0.9],
  ];
}

function word(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function chunk(name: string, ...parts: Buffer[]): Buffer {
  const named = Buffer.concat([Buffer.from(name), ...parts]);
  return Buffer.concat([word(named.length - 4), named, word(crc32(named))]);
}

/** A grey PNG that looks like a receipt from afar. */
export function receiptPicture(width = 360, height = 640): Buffer<ArrayBuffer> {
  const rows = Array.from({ length: height }, (_, y) => {
    // Each row starts with a zero, which means unfiltered.
    const row = Buffer.alloc(1 + width).fill(PAPER, 1);
    for (const [from, to] of printOn(Math.floor((y * LINES) / height)))
      row.fill(INK, Math.ceil(from * width), Math.ceil(to * width));
    return row;
  });
  return Buffer.concat([
    Buffer.from('\x89PNG\r\n\x1a\n', 'latin1'),
    chunk('IHDR', word(width), word(height), Buffer.from([8, 0, 0, 0, 0])),
    chunk('IDAT', deflateSync(Buffer.concat(rows))),
    chunk('IEND'),
  ]);
}
