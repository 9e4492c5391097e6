import { readdirSync } from 'node:fs';
import { expect, test } from 'vitest';
import { testServer } from '../../../test/server';
import { helpFolder } from '../help-folder';
import { loadArticles } from './articles';

const server = testServer();
const articles = () => server.services.database.kysely.selectFrom('helpArticles').selectAll().execute();

test('servers that start together leave one article for each file, and none that has been removed', async () => {
  const removed = { slug: 'removed', title: 'Removed', keywords: [], body: 'Gone' };
  await server.services.database.kysely.insertInto('helpArticles').values(removed).execute();
  await Promise.all([1, 2, 3].map(() => loadArticles(server.services)));
  expect((await articles()).map(({ slug }) => `${slug}.md`).sort()).toEqual(readdirSync(helpFolder).sort());
});

test('each article is the answer to its own title', async () => {
  const host = await server.newHost();
  const titles = (await articles()).map(({ title }) => title);
  for (const body of titles) await host.post('/messages', { body });
  const answers = (await host.list('/messages')).filter(({ sender }) => sender === 'assistant');
  expect(answers.map(({ topic }) => topic)).toEqual([...new Set(titles)]);
});
