import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { prefetchEach } from './prefetch';

test('results are yielded in order, with one load started ahead', async () => {
  const calls = [];
  async function loadValue(input) {
    calls.push(`load ${input}`);
    return input;
  }
  for await (const result of prefetchEach([1, 2, 3], loadValue)) calls.push(`consume ${result}`);
  expect(calls).toEqual(['load 1', 'load 2', 'consume 1', 'load 3', 'consume 2', 'consume 3']);
});

test('a load that rejects while the consumer is busy throws on the next iteration', async () => {
  const results = prefetchEach([1, 2], async (input) => {
    if (input === 2) throw new Error('load failed');
  });
  await results.next();
  await setImmediate();
  await expect(results.next()).rejects.toThrow('load failed');
});

test('a consumer that exits early waits for the pending load', async () => {
  const completedInputs = [];
  async function loadValue(input) {
    await setImmediate();
    completedInputs.push(input);
  }
  for await (const _result of prefetchEach([1, 2, 3], loadValue)) break;
  expect(completedInputs).toEqual([1, 2]);
});
