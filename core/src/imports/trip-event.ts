import type { Cents } from '../money/cents';
import type { Day } from '../time/days';
import type { Instant, LocalTime } from '../time/zones';
import type { Breakdown } from '../trips/trip';
import type { CarReference } from './car-reference';

export const TURO = 'Turo';

/** How an event reached the server. */
export const channels = ['mail', 'export', 'ledger', 'api'] as const;
export type Channel = (typeof channels)[number];

/** A guest, with what tells them from another of the same name. */
export interface GuestContact {
  name: string;
  platformRef?: string;
  phone?: string;
}

/** Money that a platform's ledger credits to a reservation. */
export interface LedgerRow {
  date: Day;
  amount: Cents;
  /** What a row is for when it is not for the trip itself, such as a fine. */
  label?: string;
  car?: CarReference;
}

/** What a platform said of a reservation. It may leave out anything. */
export interface TripFacts {
  car?: CarReference;
  guestName?: string;
  guest?: GuestContact;
  /** Times come either as written, with no zone, or as instants. */
  pickupLocal?: LocalTime;
  returnLocal?: LocalTime;
  pickupAt?: Instant;
  returnAt?: Instant;
  /** What the host earns, from a platform that names no `gross` and `fee`. It can be negative. */
  earnings?: Cents;
  gross?: Cents;
  fee?: Cents;
  breakdown?: Breakdown;
  startOdometer?: number;
  endOdometer?: number;
  /** Paid, on a day that nobody knows. */
  paid?: true;
  row?: LedgerRow;
}

export interface TripEvent {
  kind:
    | 'booking_new'
    | 'booking_changed'
    | 'booking_cancelled'
    | 'reminder'
    | 'guest_message'
    | 'payout'
    | 'ledger_row';
  externalRef: string;
  via: Channel;
  /** The file or message that carried the event. It counts once for each reservation. */
  origin: string;
  /** When the platform wrote it, which orders a reservation's events. */
  occurredAt: Instant;
  /** The platform gave no time, so `occurredAt` is only when the event arrived. */
  undated: boolean;
  payload: TripFacts;
}
