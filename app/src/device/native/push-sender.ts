import { Linking, Platform } from 'react-native';
import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from 'react-native-notify-kit';
import { lightTheme } from '../../ui/theme';
import type { Push, PushSender, PushTarget } from '../push-sender';

// With no sound named, the library makes a notification silent.
const sound = 'default';
const channel = { id: 'fleet', name: 'Bookings and reminders', importance: AndroidImportance.HIGH, sound };

/** Android reads a notification's text as HTML. */
const asText = (text: string): string =>
  Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;

const notificationOf = ({ id, title, body, screen, recordId }: Push): Notification => ({
  id,
  title: asText(title),
  body: asText(body),
  data: { screen, recordId: recordId ?? '' },
  ios: { sound },
  android: {
    channelId: channel.id,
    smallIcon: 'ic_notification',
    color: lightTheme.accent,
    // Otherwise a long text is cut short.
    ...(body && { style: { type: AndroidStyle.BIGTEXT, text: asText(body) } }),
  },
});

// A tap can come before any screen is there to open, and Android keeps reporting the one that started the app.
const taps: { seen: Set<string>; waiting?: PushTarget; listener?(target: PushTarget): void } = { seen: new Set() };

function tapped({ id, data }: Notification = {}): void {
  if (!id || !data || taps.seen.has(id)) return;
  const target = { screen: String(data.screen), recordId: String(data.recordId) || null };
  taps.seen.add(id);
  if (taps.listener) taps.listener(target);
  else taps.waiting = target;
}

/** The entry point calls this, as the library wants its background handler before the app is registered. */
export function watchNotificationTaps(): void {
  async function onEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) tapped(detail.notification);
  }
  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);
}

export const push: PushSender = {
  isAllowed: async () =>
    (await notifee.getNotificationSettings()).authorizationStatus >= AuthorizationStatus.AUTHORIZED,
  askPermission: async () => void (await notifee.requestPermission()),
  openSettings: () => (Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings()),
  async show(shown) {
    await notifee.createChannel(channel);
    await notifee.displayNotification(notificationOf(shown));
  },
  async schedule(pushes) {
    await notifee.createChannel(channel);
    await notifee.cancelTriggerNotifications();
    for (const scheduled of pushes) {
      await notifee.createTriggerNotification(notificationOf(scheduled), {
        type: TriggerType.TIMESTAMP,
        timestamp: Date.parse(scheduled.at),
      });
    }
  },
  clear: () => notifee.cancelAllNotifications(),
  onTap(listener) {
    if (taps.waiting) listener(taps.waiting);
    Object.assign(taps, { listener, waiting: undefined });
    void notifee.getInitialNotification().then((initial) => tapped(initial?.notification));
    return () => {
      taps.listener = undefined;
    };
  },
};
