import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { oneAtATime } from './one-at-a-time';

test('queued work starts when the one before has ended, even if that failed', async () => {
  const queue = oneAtATime();
  const steps = [];
  const failing = queue(async () => {
    await nextTurn();
    steps.push('first');
    throw new Error('refused');
  });
  const second = queue(async () => steps.push('second'));
  await expect(failing).rejects.toThrow('refused');
  await second;
  expect(steps).toEqual(['first', 'second']);
});
