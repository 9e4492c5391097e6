import { sumOf } from '../collections';
import type { Cents } from '../money/cents';
import { addIntervals } from '../recurring-expenses/intervals';
import type { Day } from '../time/days';
import type { Loan, LoanTerms } from './loan';

export interface Payment {
  /** From 1. */
  occurrence: number;
  date: Day;
  amount: Cents;
  interest: Cents;
  principal: Cents;
  /** What is owed after it. */
  balance: Cents;
}

/** A month's rate is a whole number of these parts: thousandths of a percent, over twelve months. */
const PARTS = 1_200_000n;

function monthlyRate(rate: string): bigint {
  const [whole, fraction = ''] = rate.split('.');
  return BigInt(whole + fraction.padEnd(3, '0'));
}

/** To the nearest coin, with a half going up. */
function divide(cents: bigint, by: bigint, coin: Cents): Cents {
  const divisor = by * BigInt(coin);
  return Number((2n * cents + divisor) / (2n * divisor)) * coin;
}

// Babel may turn `**` into Math.pow, which takes no bigint.
function power(base: bigint, exponent: number): bigint {
  let result = 1n;
  for (let count = 0; count < exponent; count++) result *= base;
  return result;
}

/** The annuity formula in whole numbers, so that the phone and the server agree to the cent. */
export function monthlyPayment({ principal, rate, months }: LoanTerms, coin: Cents): Cents {
  const parts = monthlyRate(rate);
  if (parts === 0n) return divide(BigInt(principal), BigInt(months), coin);
  const grown = power(PARTS + parts, months);
  return divide(BigInt(principal) * parts * grown, PARTS * (grown - power(PARTS, months)), coin);
}

/** Every payment. The last takes up what rounding left, and clears the balance exactly. */
export function paymentsOf(terms: LoanTerms, coin: Cents): Payment[] {
  const usual = monthlyPayment(terms, coin);
  const parts = monthlyRate(terms.rate);
  const payments: Payment[] = [];
  for (let occurrence = 1, balance = terms.principal; balance > 0; occurrence++) {
    const interest = divide(BigInt(balance) * parts, PARTS, coin);
    const principal = occurrence === terms.months ? balance : Math.min(usual - interest, balance);
    balance -= principal;
    const date = addIntervals(terms.startDate, 'month', occurrence - 1);
    payments.push({ occurrence, date, amount: principal + interest, interest, principal, balance });
  }
  return payments;
}

/** The payments up to the day on which the loan was ended, if it was. */
export function paymentsUntilEnd(loan: LoanTerms & Pick<Loan, 'until'>, coin: Cents): Payment[] {
  return paymentsOf(loan, coin).filter(({ date }) => !loan.until || date <= loan.until);
}

export const interestOf = (payments: Payment[]): Cents => sumOf(payments, ({ interest }) => interest);

export type Payoff = Pick<Payment, 'date' | 'amount'>;

export interface Standing {
  owed: Cents;
  repaid: Cents;
  toCome: Payment[];
  /** Null while `owed` is above zero. */
  paidOffOn: Day | null;
  /** The balance that is settled on `until`, if that precedes the last scheduled payment. */
  payoff: Payoff | null;
}

/** Where a loan stands by its schedule. */
export function standingOn(today: Day, loan: Loan, coin: Cents): Standing {
  const payments = paymentsUntilEnd(loan, coin);
  const made = payments.filter(({ date }) => date <= today);
  const hasEnded = loan.until !== null && loan.until <= today;
  const owed = hasEnded ? 0 : (made.at(-1)?.balance ?? loan.principal);
  const finalBalance = payments.at(-1)?.balance ?? loan.principal;
  const payoff = loan.until && finalBalance > 0 ? { date: loan.until, amount: finalBalance } : null;
  const paidOffOn = owed === 0 ? (payoff?.date ?? made.at(-1)?.date ?? null) : null;
  return { owed, repaid: loan.principal - owed, toCome: payments.slice(made.length), paidOffOn, payoff };
}
