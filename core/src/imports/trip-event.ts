import type { Cents } from '../money/cents';
import type { Instant, LocalTime } from '../time/zones';
import type { Breakdown } from '../trips/trip';
import type { CarReference } from './car-reference';

/** What a platform said of a reservation. It may leave out anything. */
export interface TripFacts {
  car?: CarReference;
  guestName?: string;
  pickupLocal?: LocalTime;
  returnLocal?: LocalTime;
  /** What the host earns, after the platform's fee. It can be negative. */
  earnings?: Cents;
  breakdown?: Breakdown;
  startOdometer?: number;
  endOdometer?: number;
  paid?: true;
}

export interface TripEvent {
  kind: 'booking_new' | 'booking_changed' | 'booking_cancelled';
  externalRef: string;
  /** The file or message that carried the event. It counts once for each reservation. */
  origin: string;
  /** When the platform wrote it, which orders a reservation's events. */
  occurredAt: Instant;
  payload: TripFacts;
}
