import { sql } from 'kysely';
import type { Tx } from '../db/scope';
import type { Article } from './articles';

/** What a word of the question is worth, by where an article has it. */
const weights = { body: 0.3, 'keyword in part': 0.6, title: 0.8, keyword: 1, 'keyword as written': 1.1 };

export interface Match extends Article {
  /** How much of the question the article covers. About 1 when every word is one of its keywords. */
  score: number;
}

/** The articles that share a word with the question, best first. A rare word counts for more than a common one. */
export async function searchArticles(tx: Tx, question: string): Promise<Match[]> {
  const { rows } = await sql<Match>`
    with asked as (select lexeme from unnest(to_tsvector('english', ${question})) where lexeme ~ '[[:alpha:]]'),
    hits as (
      select slug, lexeme, max((${JSON.stringify(weights)}::jsonb -> place)::float) as weight
      from help_terms join asked using (lexeme)
      where phrase is null or to_tsvector('simple', ${question}) || to_tsvector('english', ${question}) @@ phrase
      group by slug, lexeme),
    rarities as (
      select lexeme, ln(1 + (select count(*) from help_articles) / greatest(1, sum(weight))) as rarity
      from asked left join hits using (lexeme)
      group by lexeme)
    select help_articles.*, sum(weight * rarity) / (select sum(rarity) from rarities) as score
    from help_articles join hits using (slug) join rarities using (lexeme)
    group by help_articles.slug
    order by score desc, help_articles.slug`.execute(tx);
  return rows;
}
