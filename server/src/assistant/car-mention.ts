import { sql } from 'kysely';
import type { Tx } from '../db/scope';
import { wordsOf } from './spelling';

const DETERMINER = '(?:the|my|our|that)';
const VERB = '(?:make|making|made|earn|earning|earned|bring|bringing|brought|net|cost)';
const NAME = '(\\w+(?: \\w+){0,2})';

/** The positions in which a question names a car: "did Betsy earn", "Betsy's", "profit for Betsy", "on the Ridgeline". */
const NAME_PATTERNS = [
  `(?:did|does|has|is|will) (?:${DETERMINER} )?${NAME} ${VERB}\\b`,
  `${DETERMINER} ${NAME} (?:made|earned|brought)\\b`,
  '(\\w+) s\\b',
  `(?:profits?|income|earnings|revenue|costs?|expenses|unpaid|due) (?:for|of|on) ${NAME}`,
  `(?:for|of|on|from|with) ${DETERMINER} ${NAME}`,
].map((source) => new RegExp(`\\b${source}`, 'g'));

/** Words for the whole fleet. */
export const FLEET_WORDS = wordsOf(`fleet business biz company firm llc operation hustle gig venture portfolio lot team
  everything anything whole entire total overall combined`);

/** A phrase with one of these words refers to the whole fleet, a platform or a period. */
const NON_CAR_WORDS = new Set([
  ...FLEET_WORDS,
  ...wordsOf(`platform day week weekend month quarter year season spring summer autumn fall winter half holiday easter
    thanksgiving moment`),
]);

/** A plural ("rentals"), a gerund ("towing"), a single letter ("u") or a fiscal year ("fy2026"). */
const NON_CAR_PATTERN = /[^su]s$|ing$|^[a-z]$|^fy\d*$/;

const isNonCarWord = (word: string): boolean => NON_CAR_WORDS.has(word) || NON_CAR_PATTERN.test(word);

interface ClassifiedWord {
  word: string;
  isStopWord: boolean;
  isInArticles: boolean;
}

async function classifyWords(tx: Tx, words: string[]): Promise<ClassifiedWord[]> {
  const { rows } = await sql<ClassifiedWord>`
    select word, cardinality(lexemes) = 0 as "isStopWord",
      exists (select from help_terms where lexeme = any(lexemes)) as "isInArticles"
    from unnest(${words}::text[]) with ordinality as phrase (word, index), ts_lexize('english_stem', word) as lexemes
    order by index`.execute(tx);
  return rows;
}

/** The words of `subject` that are in the position of a car's name and occur in no help article. */
export async function findCarMention(tx: Tx, subject: string): Promise<string | undefined> {
  for (const [, phrase = ''] of NAME_PATTERNS.flatMap((pattern) => [...subject.matchAll(pattern)])) {
    const words = await classifyWords(tx, phrase.split(' '));
    const stopIndex = words.findIndex(({ isStopWord }) => isStopWord);
    const nounPhrase = stopIndex === -1 ? words : words.slice(0, stopIndex);
    if (nounPhrase.some(({ word }) => isNonCarWord(word))) continue;
    const unknownWords = nounPhrase.filter(({ isInArticles }) => !isInArticles).map(({ word }) => word);
    if (unknownWords.length > 0) return unknownWords.join(' ');
  }
  return undefined;
}
