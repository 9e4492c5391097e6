import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { overlapping } from './overlapping';

test.each(['a job', 'the preparing'])('when %s fails, the jobs under way end first and no more start', async (part) => {
  const count = { started: 0, ended: 0 };
  async function* jobs() {
    for (let at = 0; at < 100; at++) {
      if (at === 6 && part === 'the preparing') throw new Error(part);
      yield async () => {
        if (at === 6) throw new Error(part);
        count.started += 1;
        await nextTurn();
        count.ended += 1;
      };
    }
  }
  await expect(overlapping(jobs())).rejects.toThrow(part);
  expect(count).toEqual({ started: 6, ended: 6 });
});
