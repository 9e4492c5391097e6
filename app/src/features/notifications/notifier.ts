import { isSame, memoized } from '@fleet/core/collections';
import { openAccess } from '../../data/account-access';
import type { Client } from '../../data/client';
import type { ScheduledPush } from '../../device/push-sender';
import { type Delivery, replaceSchedule, showFeed } from './delivery';
import { erasePushState, openPushState, type PushState } from './push-state';

export type PushChoices = Pick<PushState, 'isOn' | 'hasAsked'>;

/** Drives the `PushSender` for whoever is signed in. A delivery that fails is dropped: no screen depends on it. */
export interface Notifier {
  /** Shows what is new on the server's feed. */
  check(): Promise<void>;
  /** Sets the pushes whose times are known ahead. */
  plan(pushes: ScheduledPush[]): Promise<void>;
  choose(choices: Partial<PushChoices>): Promise<void>;
}

/** The screens and background fetch share one, which does one thing at a time, so nothing is shown twice. */
export const notifierOf = memoized((client: Client): Notifier => {
  const { device, sessions } = client;
  let queue: Promise<unknown> = Promise.resolve();
  /** Kept in memory only, so each start schedules anew: Android forgets the alarms of an app that was force-stopped. */
  let plan: { wanted?: ScheduledPush[]; applied?: ScheduledPush[] } = {};

  function inTurn(work: () => Promise<unknown>): Promise<unknown> {
    const turn = queue.then(work);
    queue = turn.catch(() => {});
    return turn;
  }

  async function deliver(work: (delivery: Delivery) => Promise<unknown>): Promise<void> {
    await inTurn(async () => {
      const accountId = sessions.store.getState().session?.accountId;
      if (!accountId) return;
      const { send, storage } = openAccess(client, accountId);
      await work({ device, send, state: await openPushState(storage) });
    });
  }

  /** Resolves to whether the host wants pushes and the system allows them. */
  async function applyPlan(delivery: Delivery): Promise<boolean> {
    const { state } = delivery;
    const isWanted = state.current.isOn && (await device.push.isAllowed());
    const current = plan;
    const pushes = isWanted ? current.wanted : [];
    if (pushes && !isSame(pushes, current.applied)) {
      await replaceSchedule(delivery, pushes);
      current.applied = pushes;
    }
    // What happens while pushes are off is not news when they are on again.
    if (!isWanted && state.current.cursor !== undefined) await state.update({ cursor: undefined });
    return isWanted;
  }

  sessions.store.subscribe(({ session }, { session: before }) => {
    if (!before || session?.accountId === before.accountId) return;
    plan = {};
    // A host whose 30 days ran out still wants to hear that a registration is due.
    if (before.expiresAt <= device.now()) return;
    void inTurn(() => Promise.all([device.push.clear(), erasePushState(openAccess(client, before.accountId).storage)]));
  });

  return {
    check: () => deliver(async (delivery) => (await applyPlan(delivery)) && showFeed(delivery)).catch(() => {}),
    plan(pushes) {
      plan.wanted = pushes;
      return deliver(applyPlan).catch(() => {});
    },
    choose: (choices) => deliver(({ state }) => state.update(choices)),
  };
});

/** For background fetch, which can start the app with no screen to read the keychain. */
export async function checkInBackground(client: Client): Promise<void> {
  await client.sessions.resume();
  await notifierOf(client).check();
}
