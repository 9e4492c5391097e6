import type { Notification } from '@fleet/core/notifications/notification';
import type { Instant } from '@fleet/core/time/zones';
import type { Unsubscribe } from './device';

export type Push = Omit<Notification, 'createdAt'>;
export type PushTarget = Pick<Push, 'screen' | 'recordId'>;
export type ScheduledPush = Push & { at: Instant };

/** Puts notifications on the phone's screen, now or at a set time. */
export interface PushSender {
  isAllowed(): Promise<boolean>;
  /** Shows the system's prompt, if the system still will. */
  askPermission(): Promise<void>;
  openSettings(): Promise<void>;
  show(push: Push): Promise<void>;
  /** Replaces the schedule. Its pushes fire with the app closed. */
  schedule(pushes: ScheduledPush[]): Promise<void>;
  /** Removes what is shown and what is scheduled. */
  clear(): Promise<void>;
  /** Also reports the tap that opened the app. */
  onTap(listener: (target: PushTarget) => void): Unsubscribe;
}
