import { isSame } from '@fleet/core/collections';
import { type Notification, notificationPage, registeredDevice } from '@fleet/core/notifications/notification';
import { isRefusal } from '@fleet/core/refusal';
import { DAY_MS } from '@fleet/core/time/days';
import { type Instant, instantOf } from '@fleet/core/time/zones';
import type { Send } from '../../data/http';
import type { Device } from '../../device/device';
import type { Push, ScheduledPush } from '../../device/push-sender';
import type { StoredPushState } from './push-state';

/** One account on one phone. */
export interface Delivery {
  device: Pick<Device, 'push' | 'name' | 'now' | 'randomId'>;
  state: StoredPushState;
  send: Send;
}

const MOST_AT_ONCE = 20;
/** Longer than the longest lead time. */
const REMEMBERED_DAYS = 100;

const daysFrom = (now: Instant, days: number): Instant => instantOf(Date.parse(now) + days * DAY_MS);

/** A scheduled push whose time has come was shown by the system. */
function shownBy(now: Instant, { current }: StoredPushState): Record<string, Instant> {
  const fired = current.scheduled.filter(({ at }) => at <= now).map(({ id, at }) => [id, at] as const);
  const oldest = daysFrom(now, -REMEMBERED_DAYS);
  return Object.fromEntries([...Object.entries(current.shown), ...fired].filter(([, at]) => at > oldest));
}

/** Schedules those of `pushes` that are still to be shown, in place of whatever was scheduled. */
export async function replaceSchedule({ device, state }: Delivery, pushes: ScheduledPush[]): Promise<void> {
  const now = device.now();
  const shown = shownBy(now, state);
  const scheduled = pushes.filter(({ id, at }) => at > now && !shown[id]);
  await device.push.schedule(scheduled);
  if (!isSame(scheduled, state.current.scheduled)) await state.update({ scheduled, shown });
}

/** Shows what has come onto the server's feed since the last look. */
export async function showFeed(delivery: Delivery): Promise<void> {
  const { device, state } = delivery;
  if (state.current.cursor === undefined) await register(delivery);
  const items = await unreadItems(delivery).catch(async (error) => {
    // The server was restored from a backup.
    if (!isRefusal(error, 'cursor_unknown')) throw error;
    await register(delivery);
    return [];
  });
  const last = items.at(-1);
  if (!last) return;

  const now = device.now();
  const shown = shownBy(now, state);
  const scheduledAt = new Map(state.current.scheduled.map(({ id, at }) => [id, at]));
  // The server notices a date at midnight. What is scheduled for that morning can wait for it.
  const firesSoon = (at: Instant | undefined): boolean => at !== undefined && at < daysFrom(now, 0.5);
  const fresh = items.filter(({ id }) => !shown[id] && !firesSoon(scheduledAt.get(id)));
  for (const { id } of fresh) shown[id] = now;

  // Noted first: if showing fails, an item is missed rather than repeated.
  await state.update({ cursor: last.id, shown });
  if (fresh.some(({ id }) => scheduledAt.has(id))) await replaceSchedule(delivery, state.current.scheduled);
  for (const push of withoutFlood(fresh)) await device.push.show(push);
}

/** The phone's feed starts here, so it replays nothing from before. */
async function register({ device, state, send }: Delivery): Promise<void> {
  const token = state.current.token ?? device.randomId();
  const reply = await send({ method: 'POST', path: '/devices', json: { token, name: device.name } });
  await state.update({ token, cursor: registeredDevice.parse(reply.json).cursor });
}

async function unreadItems({ state, send }: Delivery): Promise<Notification[]> {
  const items: Notification[] = [];
  let cursor = state.current.cursor ?? undefined;
  do {
    const page = notificationPage.parse(
      (await send({ method: 'GET', path: '/notifications', query: { cursor } })).json,
    );
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

function withoutFlood(pushes: Push[]): Push[] {
  const older = pushes.slice(0, 1 - MOST_AT_ONCE);
  if (!older[0] || older.length === 1) return pushes;
  const summary = {
    id: older[0].id,
    title: `${older.length} earlier updates`,
    body: 'See what is coming up for your fleet.',
    screen: 'ComingUp',
    recordId: null,
  };
  return [summary, ...pushes.slice(older.length)];
}
