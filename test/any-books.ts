import { toDecimal } from '@fleet/core/money/cents';
import { isRefusal } from '@fleet/core/refusal';
import { addDays } from '@fleet/core/time/days';
import fc from 'fast-check';
import { someBooks } from './books';

export const anyDay = fc.nat(150).map((days) => addDays('2026-11-15', days));
export const anyPeriod = fc.tuple(anyDay, fc.nat(120)).map(([from, days]) => ({ from, to: addDays(from, days) }));

const hour = (count) => new Date(Date.parse('2026-11-15') + count * 3_600_000).toISOString();
const anyHour = fc.nat(150 * 24);
const anyAmount = fc.nat(500_000).map(toDecimal);
const anyCar = fc.nat(3);
const several = (fields) => fc.array(fc.record(fields), { maxLength: 10 });

/** Takes the decimals off every amount, where the currency has none. */
export const payableIn = (currency, drawn) =>
  currency === 'JPY' ? JSON.parse(JSON.stringify(drawn).replace(/(\d)\.\d\d"/g, '$1"')) : drawn;

/** An account with three cars and any trips, adjustments and expenses around the start of 2027. */
export const anyBooks = fc
  .record({
    currency: fc.constantFrom('USD', 'JPY'),
    timezone: fc.constantFrom('America/Phoenix', 'Europe/Paris', 'Pacific/Auckland'),
    recurring: fc.array(
      fc.record({
        car: anyCar,
        startDate: anyDay,
        amount: anyAmount,
        every: fc.constantFrom('week', 'month', 'year'),
        spread: fc.boolean(),
      }),
      { maxLength: 2 },
    ),
    loans: fc.array(fc.record({ car: fc.nat(2), startDate: anyDay, months: fc.integer({ min: 1, max: 60 }) }), {
      maxLength: 1,
    }),
    trips: several({
      car: fc.nat(2),
      start: anyHour,
      hours: fc.nat(1200),
      grossAmount: anyAmount,
      platformFee: anyAmount,
      cancelled: fc.option(anyHour, { freq: 2 }),
      paid: fc.option(anyHour, { freq: 2 }),
      payoutState: fc.constantFrom('paid', 'pending'),
    }),
    adjustments: several({ car: anyCar, date: anyDay, amount: fc.integer({ min: -9999, max: 9999 }).map(toDecimal) }),
    expenses: several({
      car: anyCar,
      period: anyPeriod,
      amount: anyAmount,
      category: fc.constantFrom('fuel', 'insurance', 'loan', 'tolls'),
    }),
  })
  .map((drawn) => payableIn(drawn.currency, drawn))
  .map(({ trips, adjustments, expenses, recurring, loans, ...settings }) => {
    const host = someBooks(settings);
    const cars = [host.car, host.create('vehicles', { name: 'Mégane' }), host.create('vehicles', { name: 'Van' })];
    for (const { car, start, hours, cancelled, paid, ...fields } of trips) {
      const times = {
        pickupAt: hour(start),
        returnAt: hour(start + hours + 1),
        cancelledAt: cancelled ? hour(cancelled) : null,
        paidAt: paid ? hour(paid) : null,
      };
      try {
        host.create('trips', { vehicleId: cars[car].id, ...times, ...fields });
      } catch (error) {
        if (!isRefusal(error, 'car_already_booked')) throw error;
      }
    }
    for (const { car, ...fields } of adjustments) host.create('adjustments', { vehicleId: cars[car]?.id, ...fields });
    for (const { car, period, ...fields } of expenses)
      host.create('expenses', { vehicleId: cars[car]?.id, startDate: period.from, endDate: period.to, ...fields });
    for (const { car, ...fields } of recurring)
      host.create('recurringExpenses', { vehicleId: cars[car]?.id, category: 'insurance', ...fields });
    for (const { car, ...fields } of loans)
      host.create('loans', { vehicleId: cars[car].id, principal: '20000', rate: '6', ...fields });
    return host;
  });

/** The split as the rules word it, one day at a time, sharing no code with core. */
export function dayByDay(books) {
  const [{ currency, timezone }] = books.accounts.values();
  const dayOf = (instant) => new Date(instant).toLocaleDateString('sv', { timeZone: timezone });

  function daysFrom(first, last) {
    const days = [];
    for (const date = new Date(first); date <= new Date(last); date.setUTCDate(date.getUTCDate() + 1))
      days.push(date.toISOString().slice(0, 10));
    return days;
  }

  function split(total, days, about) {
    const coin = currency === 'JPY' ? 100n : 1n;
    const each = Number((BigInt(total) / coin / BigInt(days.length)) * coin);
    return days.map((day, at) => ({ ...about, day, amount: at < days.length - 1 ? each : total - each * at }));
  }

  const ofTrips = [...books.trips.values()].flatMap((trip) => {
    const about = { side: 'income', vehicleId: trip.vehicleId, trip };
    const days = daysFrom(dayOf(trip.pickupAt), dayOf(trip.returnAt));
    if (trip.cancelledAt) return split(-trip.platformFee, [days[0], dayOf(trip.cancelledAt)].sort().slice(0, 1), about);
    return split(trip.grossAmount - trip.platformFee, days.length > 1 ? days.slice(0, -1) : days, about);
  });
  return [
    ...ofTrips,
    ...[...books.adjustments.values()].flatMap(({ amount, date, vehicleId }) =>
      split(amount, [date], { side: 'income', vehicleId }),
    ),
    ...[...books.expenses.values()].flatMap(({ amount, startDate, endDate, vehicleId, category }) =>
      split(amount, daysFrom(startDate, endDate), { side: 'expenses', vehicleId, category }),
    ),
  ];
}
