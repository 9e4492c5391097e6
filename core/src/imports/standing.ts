import { sortBy } from '../collections';
import type { Cents } from '../money/cents';
import { DAY_MS, daysBetween, SPAN_LIMIT_DAYS } from '../time/days';
import { type Instant, type LocalTime, toInstant, toLocal } from '../time/zones';
import type { Breakdown } from '../trips/trip';
import { laterReference } from './car-reference';
import { chooseBreakdown } from './merge-facts';
import type { TripEvent, TripFacts } from './trip-event';

export interface Moment {
  at: Instant;
  local: LocalTime;
  zoneless: boolean;
}

/** Where a reservation stands after some of its events. */
export interface Standing
  extends Pick<TripFacts, 'car' | 'guestName' | 'guest' | 'startOdometer' | 'endOdometer' | 'paid'> {
  pickup?: Moment;
  back?: Moment;
  /** Rent, or on a cancelled trip the pay for its cancellation. */
  gross: Cents;
  fee: Cents;
  breakdown: Breakdown;
  /** When the platform last stated the amounts. */
  statedAt?: Instant;
  cancellation?: TripEvent;
}

// Every field is named, as copying an object is several times as fast when no field is added to it.
export const UNKNOWN: Standing = {
  car: undefined,
  guestName: undefined,
  guest: undefined,
  startOdometer: undefined,
  endOdometer: undefined,
  paid: undefined,
  pickup: undefined,
  back: undefined,
  gross: 0,
  fee: 0,
  breakdown: [],
  statedAt: undefined,
  cancellation: undefined,
};

/** The kinds that shape a trip, in the order that they take within one instant. */
const tripKinds = ['booking_new', 'guest_message', 'reminder', 'booking_changed', 'booking_cancelled'];

/** Each event in the platform's order, with where the reservation then stood. */
export function replay(events: TripEvent[], zone: string): { event: TripEvent; standing: Standing }[] {
  const inOrder = sortBy(
    events.filter(({ kind }) => tripKinds.includes(kind)),
    (event) => `${opensReservation(event) ? 0 : 1}${event.occurredAt}${tripKinds.indexOf(event.kind)}${event.origin}`,
  );
  let standing = UNKNOWN;
  return inOrder.map((event) => {
    standing = after(withGuest(standing, event.payload), event, zone);
    return { event, standing };
  });
}

/** A booking comes first when its time is in doubt: a mail forwarded by hand is dated in an unknown zone. */
function opensReservation({ kind, via, undated }: TripEvent): boolean {
  return kind === 'booking_new' && (undated || via === 'mail');
}

function after(before: Standing, event: TripEvent, zone: string): Standing {
  const { kind, payload } = event;
  const { pickup, back } = timesAfter(before, payload, zone);
  const next: Standing = {
    ...before,
    pickup,
    back,
    car: laterReference(before.car, payload.car),
    startOdometer: payload.startOdometer ?? before.startOdometer,
    endOdometer: payload.endOdometer ?? before.endOdometer,
    paid: payload.paid ?? before.paid,
  };

  if (kind === 'booking_cancelled') {
    const cancelled = before.cancellation ? next : { ...next, gross: 0, fee: 0, breakdown: [], cancellation: event };
    return withAmounts(cancelled, { ...payload, gross: undefined }, event.occurredAt);
  }
  if (kind === 'reminder' || kind === 'guest_message') {
    const showsNewTimes = next.pickup?.at !== before.pickup?.at || next.back?.at !== before.back?.at;
    if (before.cancellation || !showsNewTimes || (kind === 'guest_message' && !before.pickup)) return before;
  }
  if (before.cancellation && !revives(event, before.cancellation)) return next;
  return withAmounts({ ...next, cancellation: undefined }, payload, event.occurredAt);
}

function revives(event: TripEvent, cancellation: TripEvent): boolean {
  if (event.via !== 'export') return event.kind === 'booking_new';
  // An export is dated only to the day, so it may be older than a cancellation of that day.
  return cancellation.via === 'export' || Date.parse(event.occurredAt) - Date.parse(cancellation.occurredAt) > DAY_MS;
}

function timesAfter(before: Standing, facts: TripFacts, zone: string): Pick<Standing, 'pickup' | 'back'> {
  const pickup = momentOf(facts.pickupLocal, facts.pickupAt, zone) ?? before.pickup;
  const back = momentOf(facts.returnLocal, facts.returnAt, zone) ?? before.back;
  // A change may name one end only, and that end may not fit the other.
  return pickup && back && !isPossibleTrip(pickup.local, back.local) && !isPossibleTrip(pickup.at, back.at)
    ? before
    : { pickup, back };
}

/** Of two local times or two instants. */
export function isPossibleTrip(pickup: string, back: string): boolean {
  return pickup < back && daysBetween(pickup, back) <= SPAN_LIMIT_DAYS;
}

function momentOf(local: LocalTime | undefined, at: Instant | undefined, zone: string): Moment | undefined {
  if (local) return { local, at: toInstant(local, zone), zoneless: true };
  return at ? { at, local: toLocal(at, zone), zoneless: false } : undefined;
}

function withAmounts(standing: Standing, facts: TripFacts, statedAt: Instant): Standing {
  const { earnings } = facts;
  const stated = earnings === undefined ? facts : { gross: Math.max(earnings, 0), fee: Math.max(0 - earnings, 0) };
  if (stated.gross === undefined && stated.fee === undefined) return standing;
  const { gross = standing.gross, fee = standing.fee } = stated;
  const hasSameAmounts = gross === standing.gross && fee === standing.fee;
  const breakdown = chooseBreakdown(hasSameAmounts ? standing.breakdown : [], facts.breakdown, gross - fee);
  return { ...standing, gross, fee, statedAt, breakdown };
}

function withGuest(standing: Standing, { guestName, guest }: TripFacts): Standing {
  return {
    ...standing,
    guestName: guestName ? fuller(guestName, standing.guestName) : standing.guestName,
    guest: guest ? { ...standing.guest, ...guest, name: fuller(guest.name, standing.guest?.name) } : standing.guest,
  };
}

/** `Priya` does not replace `Priya E.` */
const fuller = (name: string, earlier?: string): string => (earlier?.startsWith(`${name} `) ? earlier : name);
