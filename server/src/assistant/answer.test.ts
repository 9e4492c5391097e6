import { expect, test } from 'vitest';
import { parse } from 'yaml';
import { fillDemoFleet } from '../../../dev/demo/fleet';
import { sample, testServer } from '../../../test/server';
import { readAccount } from '../db/scope';
import { writeAccount } from '../records/write';
import { answerTo, NO_ANSWER } from './answer';

const server = testServer();

/** Only the answer itself counts, not the related articles that it offers. */
async function missesOf(questions) {
  const { database, now } = server.services;
  const host = await server.newHost();
  await writeAccount(server.services, host.id, fillDemoFleet);
  const articles = await database.kysely.selectFrom('helpArticles').select(['slug', 'title']).execute();
  const misses = [];
  for (const { ask, useful, says = '' } of questions) {
    const answer = await readAccount(database, host.id, (scope) => answerTo(scope, ask, now()));
    const slug = articles.find(({ title }) => title === answer.topic)?.slug;
    const isUseful = useful.length === 0 ? answer === NO_ANSWER : useful.includes(slug) && answer.body.match(says);
    if (!isUseful) misses.push(`${ask} → ${slug ?? 'a person'}`);
  }
  return misses;
}

test.each([
  [54, 'assistant-questions.yaml'],
  [24, 'assistant-questions-held-out.yaml'],
])('the assistant gives a useful answer to at least %i of %s', async (least, file) => {
  const questions = parse(String(sample(file)));
  const misses = await missesOf(questions);
  console.info([`${questions.length - misses.length} of ${questions.length}`, ...misses].join('\n'));
  expect(questions.length - misses.length).toBeGreaterThanOrEqual(least);
});
