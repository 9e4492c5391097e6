import type { Instant } from '@fleet/core/time/zones';
import type { Storage } from '../../device/device';
import type { ScheduledPush } from '../../device/push-sender';

/** What one phone remembers about one account's notifications. */
export interface PushState {
  isOn: boolean;
  hasAsked: boolean;
  token?: string;
  /** The last item read: null for the start of the feed, and absent until the phone is registered. */
  cursor?: string | null;
  /** What the system was last asked to schedule. */
  scheduled: ScheduledPush[];
  /** When each recent push was shown, by id. */
  shown: Record<string, Instant>;
}

const KEY = 'notifications';
const initial: PushState = { isOn: true, hasAsked: false, scheduled: [], shown: {} };

export interface StoredPushState {
  current: PushState;
  update(changes: Partial<PushState>): Promise<void>;
}

export async function openPushState(storage: Storage): Promise<StoredPushState> {
  const stored: StoredPushState = {
    current: { ...initial, ...JSON.parse((await storage.getItem(KEY)) ?? '{}') },
    update(changes) {
      stored.current = { ...stored.current, ...changes };
      return storage.setItem(KEY, JSON.stringify(stored.current));
    },
  };
  return stored;
}

export const erasePushState = (storage: Storage): Promise<void> => storage.removeMany([KEY]);
