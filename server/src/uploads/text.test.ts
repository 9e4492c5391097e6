import { expect, test } from 'vitest';
import { textOf } from './text';

const text = '2027-01-05,Zoë’s Mégane,€40.00\r\n'.repeat(3000);

test.each([
  ['UTF-8', Buffer.from(text)],
  ['UTF-8 with a byte order mark', Buffer.from(`\ufeff${text}`)],
  ['UTF-16', Buffer.from(`\ufeff${text}`, 'utf16le')],
  ['Windows’ own encoding', Buffer.from(text.replaceAll('’', '\x92').replaceAll('€', '\x80'), 'latin1')],
])('a file in %s reads whole, even if it arrives cut inside a letter', async (_, bytes) => {
  expect(await textOf([bytes.subarray(0, 1), bytes.subarray(1, 14), bytes.subarray(14)])).toBe(text);
});
