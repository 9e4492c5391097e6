import type { Push, PushSender, PushTarget } from '../../app/src/device/push-sender';

const write = (key: string, pushes: Push[]): void => localStorage.setItem(key, JSON.stringify(pushes));

/**
 * Writes pushes to the console and to local storage. Set `push-permission` there to `denied` to refuse the prompt,
 * and dispatch a `push-tap` event, with a push as its detail, to tap one.
 */
export const push: PushSender = {
  isAllowed: async () => localStorage.getItem('push-permission') === 'granted',
  async askPermission() {
    localStorage.setItem('push-permission', localStorage.getItem('push-permission') ?? 'granted');
  },
  openSettings: async () => console.info('A phone would open its notification settings.'),
  async show(shown) {
    console.info(`Push: ${shown.title}. ${shown.body}`);
    write('push-shown', [...JSON.parse(localStorage.getItem('push-shown') ?? '[]'), shown]);
  },
  schedule: async (pushes) => write('push-scheduled', pushes),
  async clear() {
    for (const key of ['push-shown', 'push-scheduled']) localStorage.removeItem(key);
  },
  onTap(listener) {
    const hear = (event: Event): void => listener((event as CustomEvent<PushTarget>).detail);
    window.addEventListener('push-tap', hear);
    return () => window.removeEventListener('push-tap', hear);
  },
};
