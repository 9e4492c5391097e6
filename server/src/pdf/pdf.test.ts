import { inflateSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { testServer } from '../../../test/server';

const server = testServer();

const printoutOf = (rows) => ({
  title: 'Report',
  facts: [],
  tables: [{ title: 'By car', columns: ['Car', 'Net'], rows }],
  notes: [],
});

async function pdfOf(rows) {
  const { tokens } = await server.newHost();
  const response = await fetch(`${server.url}/pdf`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${tokens.access_token}` },
    body: JSON.stringify(printoutOf(rows)),
  });
  expect(response.headers.get('Content-Type')).toBe('application/pdf');
  return Buffer.from(await response.arrayBuffer()).toString('latin1');
}

const streamsOf = (pdf) =>
  [...pdf.matchAll(/FlateDecode\s*>>\s*stream\n(.*?)\nendstream/gs)].map(([, bytes]) =>
    inflateSync(Buffer.from(bytes, 'latin1')).toString('latin1'),
  );

test('a long table runs over pages, loses no row and repeats its column titles', async () => {
  const pdf = await pdfOf(Array.from({ length: 200 }, (_, at) => [`Car ${at}`, { amount: '-1234567.89' }]));
  const pages = pdf.match(/\/Type \/Page\b/g).length;
  expect(pages).toBeGreaterThan(4);
  // Every row, the titles' too, is underlined with one stroke.
  expect(streamsOf(pdf).flatMap((stream) => stream.match(/ SCN\nS\n/g) ?? [])).toHaveLength(200 + pages);
});

test('the embedded font draws letters beyond Western Europe’s', async () => {
  const letterMaps = streamsOf(await pdfOf([['Łódź Şahin Nguyễn Жук', null]])).filter((text) =>
    text.includes('begincmap'),
  );
  for (const letter of 'ŁźŞễЖ')
    expect(letterMaps.join()).toContain(`<${letter.codePointAt(0).toString(16).padStart(4, '0')}>`);
});

test('it is refused without a token, with a malformed amount, or past the limit of rows', async () => {
  const host = await server.newHost();
  expect((await server.request('POST', '/pdf', printoutOf([]))).status).toBe(401);
  expect((await host.send('POST', '/pdf', printoutOf([['Car', { amount: 1.5 }]]))).status).toBe(422);
  const { body } = await host.send('POST', '/pdf', printoutOf(Array(5001).fill(['Car', 1])));
  expect(body.error.message).toContain('A PDF holds at most 5,000 rows');
});
