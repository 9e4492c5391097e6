import { sortBy } from '@fleet/core/collections';
import type { Message } from '@fleet/core/messages/message';
import { dayIn, type Instant } from '@fleet/core/time/zones';
import type { Scope } from '../db/scope';
import { accountOf } from '../records/store';
import { figures } from './figures';
import { comparesCars, findIgnoredTerms } from './qualifiers';
import { type Question, replaceCategoryWords, understand } from './question';
import { type Match, searchArticles } from './search';
import { listed } from './wording';

export type Answer = Pick<Message, 'body'> & Partial<Pick<Message, 'topic' | 'related' | 'link' | 'confidential'>>;

export const NO_ANSWER: Answer = {
  body: 'I don’t have a good answer to that. Try other words, or tap Talk to a person and the support team will help.',
};

const UNCLEAR_DATE_ANSWER: Answer = {
  body: 'Which month do you mean? I can’t tell from that date. Ask again with the month’s name, such as “in November”.',
};

/** An article that covers less of the question would be a guess. */
const GOOD_SCORE = 0.4;
/** A question that names a car or a period more likely asks for a figure than for directions. */
const FIGURE_BOOST = 1.4;
/** An article with this share of the best one's score is offered too. */
const CLOSE_SECOND = 0.75;

/**
 * With a `period`, the `categories` are usually parameters of the cost figure and not the topic, so that figure is
 * scored against `subject` with the category words replaced and `exclusion` removed. The same holds for a car with
 * `excludedCategories`.
 */
async function searchQuestion({ tx }: Scope, question: Question): Promise<Match[]> {
  const { subject, cars, categories, exclusion, excludedCategories, period } = question;
  const matches = await searchArticles(tx, subject);
  const hasCostParameters = period
    ? categories.length + excludedCategories.length > 0
    : cars.length > 0 && excludedCategories.length > 0;
  if (!hasCostParameters) return matches;
  const costMatches = await searchArticles(tx, replaceCategoryWords(subject.replace(exclusion, '')));
  return [
    ...matches.filter(({ figure }) => figure !== 'cost'),
    ...costMatches.filter(({ figure }) => figure === 'cost'),
  ];
}

async function findBestMatches(scope: Scope, questionText: string, question: Question): Promise<Match[]> {
  const { cars, period } = question;
  const boost = cars.length > 0 || period ? FIGURE_BOOST : 1;
  const scored = (await searchQuestion(scope, question)).map((match) => {
    // Tapping a related article asks for it by its title.
    if (match.title === questionText) return { ...match, score: Infinity };
    return { ...match, score: match.score * (match.figure ? boost : 1) };
  });
  return sortBy(scored, ({ score }) => score, 'descending').filter(({ score }) => score >= GOOD_SCORE);
}

async function getRankingAnswer({ tx }: Scope): Promise<Answer> {
  const article = await tx.selectFrom('helpArticles').selectAll().where('slug', '=', 'ranking-cars').executeTakeFirst();
  if (!article) return NO_ANSWER;
  const body = `I can’t compare cars, but Finances can.\n\n${article.body}`;
  return { topic: article.title, body, link: { screen: 'Finances' } };
}

/** Says where the figure differs from what was asked. Both inputs are guesses, so the figure is still given. */
function formatCaveats({ unknownCar }: Question, ignoredTerms: string[]): string[] {
  const ignoredText = listed(ignoredTerms.map((term) => `“${term}”`));
  return [
    ...(unknownCar ? [`I found no car called “${unknownCar}”, so I counted all your cars.`] : []),
    ...(ignoredText ? [`I ignored ${ignoredText}, which I can’t count by. This is the nearest figure I have.`] : []),
  ];
}

export async function answerTo(scope: Scope, typed: string, now: Instant): Promise<Answer> {
  const account = await accountOf(scope);
  const today = dayIn(now, account.timezone);
  const question = await understand(scope, typed, today);
  const [best, ...others] = await findBestMatches(scope, typed, question);
  if (!best) return NO_ANSWER;

  const total = best.figure === 'profit' || best.figure === 'cost' ? best.figure : undefined;
  if (total && comparesCars(question)) return getRankingAnswer(scope);
  if (total && question.hasUnclearDate) return UNCLEAR_DATE_ANSWER;
  const ignoredTerms = total ? await findIgnoredTerms(scope.tx, question, total) : [];
  const figure = best.figure && (await figures[best.figure](question, { ...scope, account, now, today }));
  return {
    topic: best.title,
    body: figure ? [...formatCaveats(question, ignoredTerms), figure.body].join('\n\n') : best.body,
    link: figure?.link ?? (best.screen ? { screen: best.screen } : null),
    related: others
      .slice(0, 2)
      .filter(({ score }) => score >= best.score * CLOSE_SECOND)
      .map(({ title }) => title),
    confidential: figure !== null,
  };
}
