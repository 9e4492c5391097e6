import { readdir, readFile } from 'node:fs/promises';
import { sql } from 'kysely';
import { parse } from 'yaml';
import { z } from 'zod';
import { helpFolder } from '../help-folder';
import type { Services } from '../services';

const article = z.object({
  slug: z.string(),
  title: z.string().max(200),
  keywords: z.array(z.coerce.string()),
  body: z.string().min(1),
  /** A tab, or a route that needs no parameters. */
  screen: z.string().nullable().default(null),
  /** The assistant answers with this live figure, in place of the body. */
  figure: z.enum(['profit', 'cost', 'unpaid', 'due']).nullable().default(null),
});
export type Article = z.output<typeof article>;

async function readArticle(file: string): Promise<Article> {
  const [, frontMatter = '', text = ''] = (await readFile(new URL(file, helpFolder), 'utf8')).split(/^---\s*$/m);
  const paragraphs = text.trim().split(/\n\s*\n/);
  const body = paragraphs.map((paragraph) => paragraph.replace(/\s+/g, ' ')).join('\n\n');
  return article.parse({ ...parse(frontMatter), slug: file.replace(/\.md$/, ''), body });
}

/** Makes the table hold what the files say. A broken article is left out, rather than keep the server down. */
export async function loadArticles({ database, log }: Services): Promise<void> {
  const files = (await readdir(helpFolder)).filter((file) => file.endsWith('.md'));
  const articles = await Promise.all(
    files.map((file) => readArticle(file).catch((err) => void log.error({ err, file }, 'unreadable help article'))),
  );
  await database.kysely.transaction().execute(async (tx) => {
    // Servers that start together take turns. Questions can still read the table.
    await sql`lock table help_articles in exclusive mode`.execute(tx);
    await tx.deleteFrom('helpArticles').execute();
    await tx
      .insertInto('helpArticles')
      .values(articles.filter((read) => read !== undefined))
      .execute();
    await sql`refresh materialized view help_words; refresh materialized view help_terms`.execute(tx);
  });
}
