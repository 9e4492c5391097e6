import type { Role, StatementKind } from '@fleet/core/statements/layout';

type Titles = Partial<Record<Role, RegExp[]>>;

/** What each column tends to be called, likeliest first. They are matched against a `columnKey`. */
const usualTitles: Titles = {
  date: [
    /^(trans(action)?|txn|purchase|exit)?date(time)?$/,
    /^(?!post|end|due).*date/,
    /^(start|from|day|when)$|date|datum|fecha|^posted/,
  ],
  time: [/^(trans(action)?|txn|exit)?time$/, /^(?!post)(?!.*date).*time$/],
  endDate: [/^(end(date)?|until|through|lastday)$/],
  description: [
    /^(merchant|payee|vendor|counterparty)(name)?$/,
    /descri/,
    /^(details|narrative|name|item|what|notes?|memo)$|libell/,
  ],
  amount: [
    /^(debit|withdrawal|paidout|moneyout|outflow|soll)s?(amount)?([a-z]{3})?$/,
    /^(amount|cost|total|price|spent|charge)s?([a-z]{3})?$/,
    /amount|montant|betrag|importe/,
  ],
  moneyIn: [/^(credit|deposit|paidin|moneyin|inflow|haben)s?(amount)?([a-z]{3})?$/],
  currency: [/^(currency|ccy)(code)?$/],
  car: [/^(car|vehicle)(name)?$/, /plate|^(reg|registration|vin)$/],
  category: [/category/, /^(expense)?(type|kind)$/],
  status: [/status$/, /^state$/],
};

const GERMAN_CAR_TITLE = /^(fahrzeug|auto|kennzeichen)$/;
const GERMAN_CATEGORY_TITLE = /^(kategorie|kostenart)$/;

const ownTitles: Partial<Record<StatementKind, Titles>> = {
  expense_sheet: {
    car: [...(usualTitles.car ?? []), GERMAN_CAR_TITLE],
    category: [...(usualTitles.category ?? []), GERMAN_CATEGORY_TITLE],
  },
  toll_statement: {
    car: [/^(toll)?tag(?!agency)|transponder/, /plate(?!state)|^(car|vehicle)$/],
    plate: [/plate(?!state)/],
    description: [/^exit(plaza|location)/, /location|descri/, /plaza|facility|road/, /agency/],
    category: [/^(trans(action)?|txn|activity)(type|descri.*)$|^activity$/, /descri/, /^type$/],
    amount: [/^(debit|toll|fare)s?(amount)?$/, /amount|charge/],
  },
  trip_sheet: {
    date: [/^(trip|rental)?(pickup|start|begin)s?(date|day|at|datetime)?$/, /^(from|out|dateout|date)$/],
    time: [/^(pickup|start)time$/],
    endDate: [/^(trip|rental)?(return|end|dropoff)s?(date|day|at|datetime)?$/, /^(to|until|back|datein)$/],
    endTime: [/^(return|end|dropoff)time$/],
    description: [/^(guest|renter|customer|driver|client)(name)?$/, /^name$/],
    amount: [/^gross/, /^net|earning|payout/, /^total(price|amount)?$/, /amount|price|income|revenue|^(rent|paid)$/],
    fee: [/^(platform|service|host)?(fee|commission)s?$/],
    reference: [/^(booking|reservation|rental|trip|confirmation)(id|no|number|ref|code)?$|^(id|ref|reference)$/],
  },
};

export const titlesOf = (kind: StatementKind, role: Role): RegExp[] =>
  ownTitles[kind]?.[role] ?? usualTitles[role] ?? [];

const names = (keys: string[], kind: StatementKind, role: Role): boolean =>
  keys.some((key) => titlesOf(kind, role).some((title) => title.test(key)));

export function guessKind(keys: string[]): StatementKind {
  const has = (title: RegExp): boolean => keys.some((key) => title.test(key));
  if (
    has(/plaza|transponder|^(toll)?tag(plate|id|no|number)/) ||
    (has(/^toll/) && has(/plate|^tag$/) && !names(keys, 'trip_sheet', 'endDate'))
  )
    return 'toll_statement';
  const namesCosts = has(/category|expense|^(cost|item|vendor|merchant|payee|balance)/);
  if (has(/^(guest|renter|pickup)/) || (names(keys, 'trip_sheet', 'endDate') && !namesCosts && !has(/descri/)))
    return 'trip_sheet';
  if (usualTitles.car?.some(has)) return 'expense_sheet';
  // A German bank's export can have categories, but it also has a payee. A German list of trips has cars too.
  if (has(GERMAN_CATEGORY_TITLE) && (has(GERMAN_CAR_TITLE) || keys.filter(Boolean).length === 3))
    return 'expense_sheet';
  return namesCosts && !has(/balance|^post|card|debit|credit|^trans|statement|account/)
    ? 'expense_sheet'
    : 'bank_statement';
}

export function isStatementHeader(keys: string[]): boolean {
  // A summary above the table, such as “Statement date, 01/07/2027, Amount due, 40.00”, holds values too.
  if (keys.length < 2 || keys.some((key) => /^\d{5,}$/.test(key))) return false;
  const kind = guessKind(keys);
  return names(keys, kind, 'date') && names(keys, kind, 'amount');
}
