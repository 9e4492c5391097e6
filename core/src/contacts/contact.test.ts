import { expect, test } from 'vitest';
import { linksTo } from './contact';

test.each([
  ['(602) 555-0142', 'tel:6025550142'],
  ['+1 602.555.0142 ext. 12', 'tel:+16025550142'],
  ['+44 (0)20 7946 0018', 'tel:+442079460018'],
  ['030/23125 101', 'tel:03023125101'],
  ['602 555 0142 / 602 555 0143', 'tel:6025550142'],
  ['ask Ruben', undefined],
  [null, undefined],
])('the phone number %s is dialled as %s', (phone, link) => {
  expect(linksTo({ phone, email: null }).call).toBe(link);
});

test('an email address cannot add recipients or a subject to the mail', () => {
  expect(linksTo({ phone: null, email: 'a?cc=b@example.com' }).mail).toBe('mailto:a%3Fcc%3Db@example.com');
});
