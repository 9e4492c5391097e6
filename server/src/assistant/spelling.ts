import { sql } from 'kysely';
import type { Tx } from '../db/scope';

/** Lower-case words without accents or punctuation. */
export function wordsOf(text: string): string[] {
  const plain = text.toLowerCase().normalize('NFKD').replace(/\p{M}/gu, '');
  return plain.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/**
 * Replaces each unknown word with the one it is most likely a slip for, among the articles' words and `names`.
 * A slip keeps the first letter, and is one wrong letter, two swapped ones, or two wrong ones in a long word.
 */
export async function respelled(tx: Tx, words: string[], names: string[]): Promise<string> {
  const { rows } = await sql<{ word: string }>`
    with known as (select word, uses from help_words union all select unnest(${names}::text[]), 1)
    select coalesce(nearest.word, typed) as word
    from unnest(${words}::text[]) with ordinality as question (typed, place)
    left join lateral (
      select word
      from known, levenshtein(left(typed, 40), left(word, 40)) as distance
      where typed ~ '^[a-z]{5,}$'
        and cardinality(ts_lexize('english_stem', typed)) > 0
        and not exists (select from help_terms where lexeme = any(ts_lexize('english_stem', typed)))
        and left(word, 1) = left(typed, 1)
        and (distance <= 1 or distance = 2 and (length(typed) >= 9 or ${hasSameLetters}))
      order by distance, uses desc, word
      limit 1) as nearest on true
    order by place`.execute(tx);
  return rows.flatMap(({ word }) => wordsOf(word)).join(' ');
}

const hasSameLetters = sql`length(word) = length(typed) and translate(word, typed, '') || translate(typed, word, '') = ''`;
