import { sortBy } from '@fleet/core/collections';
import { type Category, categories } from '@fleet/core/expenses/expense';
import { type Day, monthsOf, type Period } from '@fleet/core/time/days';
import type { Vehicle } from '@fleet/core/vehicles/vehicle';
import type { Scope } from '../db/scope';
import { findRecords } from '../records/store';
import { findCarMention } from './car-mention';
import { CAR_TERMS_PATTERN } from './car-terms';
import { withoutFiller } from './filler';
import { expandNumericDates } from './numeric-dates';
import { findPeriod } from './period';
import { expandPeriodAliases } from './period-aliases';
import { respelled, wordsOf } from './spelling';
import { monthName } from './wording';

/** What was understood of a host's words. */
export interface Question {
  /** Its words, with typos corrected, "car" for a car's name, and no period. */
  subject: string;
  /** Empty for the whole fleet. A make or a model can name several. */
  cars: Vehicle[];
  /** What the question calls a car that the account does not have. Set only if `cars` is empty. */
  unknownCar: string | undefined;
  categories: Category[];
  /** A phrase such as "without the loan", or empty. What it names is in neither `cars` nor `categories`. */
  exclusion: string;
  excludedCategories: Category[];
  isAboutInterest: boolean;
  period: Period | undefined;
  /** A numeric date is invalid, or its day and month could be swapped. */
  hasUnclearDate: boolean;
}

/** A longer text is for a person to read. */
const WORD_LIMIT = 80;

const categoryWords: Record<Category, RegExp> = {
  fuel: /\b(fuel|gas|gasoline|petrol|diesel|charging)\b/,
  cleaning: /\b(clean|wash|carwash|detailing)/,
  insurance: /\b(insur|premium)/,
  loan: /\b(loan|lease|financing|car (note|payment))/,
  repair: /\b(repair|fix)/,
  maintenance: /\b(maintenance|servic|oil)/,
  registration: /\b(registration|tags|tabs|dmv)\b/,
  tolls: /\btoll/,
  fees: /\bfees?\b/,
  other: /\b(other|misc)/,
};

/** Words that match `categoryWords` but usually have another meaning, as in "fix a trip" or "I washed it". */
const AMBIGUOUS_WORD_PATTERN = /^(fix|other|service$)|ed$/;

function isCategoryWord(word: string): boolean {
  return !AMBIGUOUS_WORD_PATTERN.test(word) && Object.values(categoryWords).some((pattern) => pattern.test(word));
}

/** Replaces each word of `subject` that names an expense category with "cost". */
export function replaceCategoryWords(subject: string): string {
  return subject.replace(/\S+/g, (word) => (isCategoryWord(word) ? 'cost' : word));
}

const findCategories = (text: string): Category[] =>
  categories.filter((category) => categoryWords[category].test(text));

const EXCLUSION_START =
  'without|excluding|except|besides|minus(?! expenses| costs)|apart from|other than|but not|not (?:counting|including)';
const EXCLUSION_END = 'in|on|of|for|from|during|between|last|this|what|how|did|was|is';
/** The phrase runs up to the next preposition, question word or number. */
const EXCLUSION_PATTERN = new RegExp(`\\b(?:${EXCLUSION_START}) \\w+(?: (?!(?:${EXCLUSION_END}|\\d+)\\b)\\w+)*`);

const monthWords = monthsOf('2000-01', '2000-12').flatMap((month) => wordsOf(monthName(month)));

/** What a host may call a car: "White Corolla" is also "the Corolla". */
function namesOf({ name, plate, make, model }: Vehicle): string[] {
  const lastWord = /\p{L}{4,}$/u.exec(name)?.[0];
  const names = [name, plate, `${make} ${model}`, model, make, lastWord].map((each) => wordsOf(each ?? '').join(' '));
  return names.filter((each) => each.length > 1);
}

/** Whether each word of `mention` is in the car's name, make or model: "the BMW" for "BMW X3". */
function matchesMention({ name, make, model }: Vehicle, mention: string): boolean {
  const carWords = wordsOf(`${name} ${make} ${model}`);
  return wordsOf(mention).every((word) => carWords.includes(word));
}

/**
 * The number of leading words in `typed` that can belong to an exclusion, or undefined for no limit. An opening
 * exclusion ends at the last comma if a car follows without a question word: "Without the loan, Golf expenses".
 */
function findExclusionLimit(typed: string, carNames: string[]): number | undefined {
  const clauses = typed.split(',');
  const lastClause = ` ${wordsOf(clauses.pop() ?? '').join(' ')} `;
  const leadingWords = withoutFiller(wordsOf(clauses.join(' ')));
  const opensWithExclusion = leadingWords.join(' ').search(EXCLUSION_PATTERN) === 0;
  const namesCar = carNames.some((name) => lastClause.includes(` ${name} `));
  return opensWithExclusion && namesCar && !/ (?:what|how) /.test(lastClause) ? leadingWords.length : undefined;
}

export async function understand(scope: Scope, typed: string, today: Day): Promise<Question> {
  const fleet = sortBy(await findRecords(scope, 'vehicles'), ({ name }) => name);
  const names = sortBy(new Set(fleet.flatMap(namesOf)), ({ length }) => length, 'descending');
  const { text: expandedText, hasUnclearDate } = expandNumericDates(typed);
  const words = withoutFiller(wordsOf(expandedText)).slice(0, WORD_LIMIT);
  const text = await respelled(scope.tx, words, [
    // Prevents "camry" from being corrected to "carry".
    ...wordsOf(CAR_TERMS_PATTERN.exec(words.join(' '))?.[0] ?? ''),
    ...names.flatMap(wordsOf),
    ...monthWords,
  ]);

  const exclusionText = text.split(' ').slice(0, findExclusionLimit(expandedText, names)).join(' ');
  const exclusion = EXCLUSION_PATTERN.exec(exclusionText)?.[0] ?? '';
  // Only the first word is compared, because `exclusion` ends before the number in a `name` such as "Fiat 500".
  const isIncluded = (name: string): boolean => !wordsOf(exclusion).includes(wordsOf(name)[0] ?? '');

  // Cars come out first, as a name can hold a year or a month.
  let rest = ` ${text} `;
  const mentioned: string[] = [];
  for (const name of names) {
    if (!rest.includes(` ${name} `)) continue;
    mentioned.push(name);
    rest = rest.replace(` ${name} `, ' car ');
  }
  const carTerm = CAR_TERMS_PATTERN.exec(rest)?.[1];
  rest = expandPeriodAliases(rest.replace(CAR_TERMS_PATTERN, 'car'), today);
  const { period, phrases } = findPeriod(rest, today);
  const subject = phrases.reduce((left, phrase) => left.replace(phrase, ''), rest);
  const carPhrase =
    mentioned.length > 0 ? undefined : (carTerm ?? (await findCarMention(scope.tx, replaceCategoryWords(subject))));
  const mention = carPhrase && isIncluded(carPhrase) ? carPhrase : undefined;
  const cars = fleet.filter((car) =>
    mention ? matchesMention(car, mention) : namesOf(car).some((name) => mentioned.includes(name) && isIncluded(name)),
  );
  const excludedCategories = findCategories(exclusion.replace('other than', ''));
  const includedCategories = findCategories(rest).filter((category) => !findCategories(exclusion).includes(category));
  const namesInterest = /(?<!\b(?:including|with|plus|and) (?:the )?)\binterest\b/.test(rest) && isIncluded('interest');
  return {
    subject,
    cars,
    unknownCar: cars.length === 0 ? mention : undefined,
    categories: includedCategories,
    exclusion,
    excludedCategories,
    isAboutInterest: namesInterest && includedCategories.every((category) => category === 'loan'),
    period,
    hasUnclearDate,
  };
}
