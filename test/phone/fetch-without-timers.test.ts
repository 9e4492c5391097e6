import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { build } from 'esbuild';
import { beforeAll, expect, test } from 'vitest';
import { launchChromium } from '../../dev/browser/chromium';

const routes = {
  '/echo': async (request, response) =>
    response
      .writeHead(201, { 'X-Seen': `${request.method} ${request.headers.authorization}`, 'X-Time': 'at: 10:30' })
      .end(await buffer(request)),
  '/empty': (_request, response) => response.writeHead(204).end(),
  '/cut': (_request, response) => response.writeHead(200, { 'Content-Length': 9 }).write('{', () => response.destroy()),
  '/silent': () => {},
};
const notFound = (_request, response) => response.writeHead(404).end('Not here');

let page;

// Chromium's XMLHttpRequest stands in for React Native's.
beforeAll(async () => {
  const server = createServer((request, response) => (routes[request.url] ?? notFound)(request, response));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const browser = await launchChromium();
  const { outputFiles } = await build({
    entryPoints: ['app/src/device/native/fetch-without-timers.ts'],
    bundle: true,
    globalName: 'adapter',
    write: false,
  });
  page = await browser.newPage();
  await page.goto(`http://127.0.0.1:${server.address().port}`);
  await page.addScriptTag({ content: outputFiles[0].text });
  return async () => {
    await browser.close();
    server.close();
  };
}, 90_000);

test('the method, headers and bytes go out, and the status, headers and bytes come back', async () => {
  const reply = await page.evaluate(async () => {
    const init = { method: 'PUT', headers: { Authorization: 'Bearer abc' }, body: new Uint8Array([255, 0, 216]) };
    const response = await adapter.fetchWithoutTimers('/echo', init);
    const bytes = [...new Uint8Array(await response.arrayBuffer())];
    return { status: response.status, headers: Object.fromEntries(response.headers), bytes };
  });
  expect(reply).toMatchObject({
    status: 201,
    headers: { 'x-seen': 'PUT Bearer abc', 'x-time': 'at: 10:30' },
    bytes: [255, 0, 216],
  });
});

test.each([
  ['/empty', 204, ''],
  ['/missing', 404, 'Not here'],
])('%s resolves with its %i', async (path, status, text) => {
  const reply = await page.evaluate(async (url) => {
    const response = await adapter.fetchWithoutTimers(url, {});
    return [response.status, await response.text()];
  }, path);
  expect(reply).toEqual([status, text]);
});

test('a reply that is cut short rejects', async () => {
  await expect(page.evaluate(() => adapter.fetchWithoutTimers('/cut', {}))).rejects.toThrow('no reply');
});

test('a request that is given up on rejects', async () => {
  const abandoned = page.evaluate(() => {
    const timeout = new AbortController();
    const reply = adapter.fetchWithoutTimers('/silent', { signal: timeout.signal });
    timeout.abort();
    return reply;
  });
  await expect(abandoned).rejects.toThrow('no reply');
});
