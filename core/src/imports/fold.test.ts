import fc from 'fast-check';
import { expect, test } from 'vitest';
import { someBooks } from '../../../test/books';
import { sumOf } from '../collections';
import { put, withChanges } from '../records/books';
import { tripEarnings } from '../trips/trip-days';
import { carFinder } from './car-reference';
import { foldReservation } from './fold';

const TIMES = { pickupLocal: '2027-01-10T10:00', returnLocal: '2027-01-12T10:00' };
const LONGER = { ...TIMES, returnLocal: '2027-01-13T10:00' };
const TOLLS = [
  { label: 'Trip price', amount: 100_00 },
  { label: 'Tolls & tickets', amount: 14_50 },
];

const january = (day) => `2027-01-${String(day).padStart(2, '0')}`;
const from =
  (via) =>
  (day, kind, payload = {}) => ({
    kind,
    via,
    payload,
    externalRef: '1',
    occurredAt: `${january(day)}T19:00:00.000Z`,
    origin: JSON.stringify([via, day, kind, payload]),
  });
const [mail, exported, api] = ['mail', 'export', 'api'].map(from);
const row = (day, amount, label) => from('ledger')(day, 'ledger_row', { row: { date: january(day), amount, label } });
const booked = mail(1, 'booking_new', { ...TIMES, earnings: 100_00 });
const cancelled = mail(3, 'booking_cancelled', TIMES);
const withTolls = exported(20, 'booking_changed', { ...TIMES, earnings: 114_50, breakdown: TOLLS });

function fold(events, payoutDays = []) {
  const host = someBooks();
  const context = { account: host.account, now: host.now, payoutDays, carFor: carFinder([]) };
  const { trip, adjustments } = foldReservation(
    { tripId: 'trip', platformName: 'Turo', externalRef: '1', events },
    context,
  );
  if (trip) host.books = withChanges(host.books, [put('trips', trip)]);
  return { trip, adjustments, earns: trip && tripEarnings(trip, adjustments), months: host.byMonth('income') };
}

test('a later export with amount columns removed keeps the breakdown of the same total', () => {
  const trimmed = exported(21, 'booking_changed', { ...TIMES, earnings: 114_50, breakdown: TOLLS.slice(0, 1) });
  expect(fold([withTolls, trimmed]).trip.breakdown).toEqual(TOLLS);
});

test('a second change applies, and so does a change back', () => {
  const first = {
    pickupAt: '2027-01-30T17:00:00.000Z',
    returnAt: '2027-02-03T17:00:00.000Z',
    gross: 400_00,
    fee: 60_00,
  };
  const events = [
    api(1, 'booking_new', first),
    api(2, 'booking_changed', { gross: 600_00, fee: 90_00 }),
    api(3, 'booking_changed', { returnAt: '2027-02-07T17:00:00.000Z', gross: 800_00, fee: 120_00 }),
  ];
  expect(fold(events)).toMatchObject({
    trip: { zoneless: false },
    months: { '2027-01': '170.00', '2027-02': '510.00' },
  });
  expect(fold([...events, api(4, 'booking_changed', first)]).earns).toBe(340_00);
});

test('a cancellation earns only what it states', () => {
  expect(fold([booked, cancelled])).toMatchObject({ earns: 0, trip: { cancelledOn: january(3) } });
  expect(fold([withTolls, mail(25, 'booking_cancelled')])).toMatchObject({ earns: 0, trip: { breakdown: [] } });
  expect(fold([booked, api(3, 'booking_cancelled', { gross: 100_00, fee: 25_00 })]).earns).toBe(-25_00);
  expect(fold([booked, cancelled, exported(5, 'booking_cancelled', { earnings: 56_70 })]).adjustments).toMatchObject([
    { date: january(10), amount: 56_70 },
  ]);
});

test.each([
  ['a reminder', mail(4, 'reminder', { ...LONGER, earnings: 150_00 }), 0],
  ['a message', mail(4, 'guest_message', { ...LONGER, earnings: 150_00 }), 0],
  ['a change', mail(4, 'booking_changed', { ...LONGER, earnings: 150_00 }), 0],
  ['its booking mail, dated late', mail(4, 'booking_new', booked.payload), 0],
  ['an export of the same day', exported(4, 'booking_changed', booked.payload), 0],
  ['a later export that lists it as live', withTolls, 114_50],
])('after a cancellation and then %s, a trip earns what it should', (_, event, earns) => {
  expect(fold([booked, cancelled, event]).earns).toBe(earns);
});

test('a reminder or message applies only when it shows new times, and a message alone books nothing', () => {
  expect(fold([withTolls, mail(21, 'guest_message', booked.payload)]).trip.breakdown).toEqual(TOLLS);
  expect(fold([booked, mail(9, 'guest_message', { ...LONGER, earnings: 150_00 })]).earns).toBe(150_00);
  expect(fold([mail(9, 'reminder', booked.payload)]).earns).toBe(100_00);
  expect(fold([mail(9, 'guest_message', booked.payload)]).trip).toBeUndefined();
});

test('a payout of the whole balance pays the trips that ended before its day', () => {
  expect(fold([booked], [january(12)]).trip.payoutState).toBe('pending');
  expect(fold([booked], [12, 13, 20].map(january)).trip).toMatchObject({ payoutState: 'paid', paidOn: january(13) });
  const history = exported(20, 'booking_changed', { ...booked.payload, paid: true });
  expect(fold([history], ['2027-06-01']).trip).toMatchObject({ payoutState: 'paid', paidOn: null });
});

test('the ledger outranks that estimate, and a trip is paid once its rows cover it', () => {
  expect(fold([booked, row(11, 60_00)], [january(13)]).trip.payoutState).toBe('pending');
  expect(fold([booked, row(11, 60_00), row(15, 40_00)]).trip).toMatchObject({
    paidOn: january(15),
    payments: [
      { date: january(11), amount: 60_00 },
      { date: january(15), amount: 40_00 },
    ],
  });
});

test('rows beyond the total are an adjustment, until an export states the higher total', () => {
  const events = [booked, row(12, 100_00), row(15, 14_50)];
  expect(fold(events)).toMatchObject({ earns: 114_50, adjustments: [{ date: january(15), amount: 14_50 }] });
  expect(fold([...events, withTolls])).toMatchObject({ earns: 114_50, adjustments: [] });
});

test('a refund after the total was stated is an adjustment, and so is a fine', () => {
  const events = [booked, row(12, 100_00), row(15, -25_00), row(15, -10_00, 'Host no show fee')];
  const restated = exported(20, 'booking_changed', { ...TIMES, earnings: 75_00 });
  expect(fold(events)).toMatchObject({ earns: 65_00, trip: { payoutState: 'paid' } });
  expect(fold([...events, restated])).toMatchObject({ earns: 65_00, adjustments: [{ note: 'Host no show fee' }] });
});

test('any order and repeats give the same trip, and every ledger cent is counted once', () => {
  const day = fc.integer({ min: 1, max: 6 });
  const amount = fc.integer({ min: -50_00, max: 150_00 });
  const kind = fc.constantFrom(
    'booking_new',
    'booking_changed',
    'booking_cancelled',
    'reminder',
    'guest_message',
    'payout',
  );
  const anyEvent = fc.oneof(
    fc.tuple(day, amount).map((values) => row(...values)),
    fc
      .tuple(fc.constantFrom(mail, exported), day, kind, fc.constantFrom(TIMES, LONGER), amount)
      .map(([source, on, what, times, earnings]) => source(on, what, { ...times, earnings })),
  );
  const orders = fc.uniqueArray(anyEvent, { selector: ({ origin }) => origin }).chain((events) => {
    const repeated = [...events, ...events.filter(({ payload }) => !payload.row)];
    return fc.tuple(fc.constant(events), fc.shuffledSubarray(repeated, { minLength: repeated.length }));
  });
  fc.assert(
    fc.property(orders, ([events, shuffled]) => {
      const { trip, adjustments } = fold(events);
      expect(fold(shuffled)).toMatchObject({ trip, adjustments });
      expect(
        sumOf(
          [...(trip?.payments ?? []), ...adjustments.filter(({ note }) => !note.includes('cancelled'))],
          (each) => each.amount,
        ),
      ).toBe(sumOf(events, ({ payload }) => payload.row?.amount ?? 0));
    }),
  );
});
