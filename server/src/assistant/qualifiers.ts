import { sql } from 'kysely';
import type { Tx } from '../db/scope';
import { FLEET_WORDS } from './car-mention';
import { type Question, replaceCategoryWords } from './question';
import { wordsOf } from './spelling';

const CAR_COMPARISON_PATTERN =
  /\b(?:which (?:of \w+ )?(?:car|vehicle|one)s?|what car (?:made|earned|cost)|(?:per|each|by|best|worst) (?:car|vehicle))\b/;

/** Whether `subject` asks for cars side by side, which no single total answers. */
export const comparesCars = ({ subject }: Question): boolean => CAR_COMPARISON_PATTERN.test(subject);

/** Words that do not narrow a total. */
const NEUTRAL_WORDS = [
  ...FLEET_WORDS,
  ...wordsOf(`car vehicle one rental month quarter year last far altogether roughly approximately exactly
    amount sum figure number paid payment brought show see give come till`),
];

/** PostgreSQL's stop words that do change what a question asks for. */
const QUALIFYING_STOP_WORDS = ['most', 'more', 'each', 'before', 'after'];

/** The `words` that are neither neutral nor in the title or keywords of the profit or cost article. */
async function filterQualifiers(tx: Tx, words: string[]): Promise<string[]> {
  const { rows } = await sql<{ word: string }>`
    with known as (
      select lexeme from help_terms join help_articles using (slug) where figure in ('profit', 'cost') and place <> 'body'
      union select lexeme from unnest(to_tsvector('english', ${NEUTRAL_WORDS.join(' ')})))
    select word
    from unnest(${words}::text[]) with ordinality as question (word, index), ts_lexize('english_stem', word) as lexemes
    where word = any(${QUALIFYING_STOP_WORDS}::text[])
      or cardinality(lexemes) > 0 and not exists (select from known where lexeme = any(lexemes))
    order by index`.execute(tx);
  return rows.map(({ word }) => word);
}

/** The words and phrases of `question` that have no effect on `figure`. */
export async function findIgnoredTerms(tx: Tx, question: Question, figure: 'profit' | 'cost'): Promise<string[]> {
  const { subject, exclusion, excludedCategories, unknownCar = '' } = question;
  const isCost = figure === 'cost';
  const handledWords = wordsOf(`${exclusion} ${unknownCar} ${isCost && question.isAboutInterest ? 'interest' : ''}`);
  const words = new Set(wordsOf(isCost ? replaceCategoryWords(subject.replace(/\boil changes?\b/, 'oil')) : subject));
  const qualifiers = await filterQualifiers(
    tx,
    [...words].filter((word) => word.length > 1 && !handledWords.includes(word)),
  );
  const ignoresExclusion = exclusion !== '' && !(isCost && excludedCategories.length > 0);
  return ignoresExclusion ? [...qualifiers, exclusion] : qualifiers;
}
