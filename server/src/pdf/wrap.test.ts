import fc from 'fast-check';
import { expect, test } from 'vitest';
import { wrap } from './wrap';

const typewriter = { widthOfString: (text) => text.length };

test('text wraps between words, a word too long for a line is cut, and emoji are left out', () => {
  expect(wrap(typewriter, 'Zoë’s 🚗 red Mégane', 10)).toEqual(['Zoë’s red', 'Mégane']);
  expect(wrap(typewriter, 'abcdefghijkl mn', 5)).toEqual(['abcde', 'fghij', 'kl mn']);
});

test('no line is too wide, and no letter is lost', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom(...'aaaé! \n'), size: 'medium' }),
      fc.integer({ min: 1, max: 20 }),
      (text, width) => {
        const lines = wrap(typewriter, text, width);
        expect(lines.filter((line) => line.length > width)).toEqual([]);
        expect(lines.join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
      },
    ),
  );
});
