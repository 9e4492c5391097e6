import { Linking, Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from 'react-native-notify-kit';
import { lightTheme } from '../../ui/theme';
import type { Push, PushSender, PushTarget } from '../push-sender';

const channel = { id: 'fleet', name: 'Bookings and reminders', importance: AndroidImportance.HIGH };

/** Android reads a notification's text as HTML. */
const asText = (text: string): string =>
  Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;

const notificationOf = ({ id, title, body, screen, recordId }: Push): Notification => ({
  id,
  title: asText(title),
  body: asText(body),
  data: { screen, recordId: recordId ?? '' },
  android: { channelId: channel.id, smallIcon: 'ic_notification', color: lightTheme.accent },
});

// A tap can come before any screen is there to open, and the one that starts the app can be reported twice.
const taps: { lastId?: string; waiting?: PushTarget; listener?(target: PushTarget): void } = {};

function tapped({ id, data }: Notification = {}): void {
  if (!data || id === taps.lastId) return;
  const target = { screen: String(data.screen), recordId: String(data.recordId) || null };
  taps.lastId = id;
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
        // A few minutes late is fine, and an exact alarm needs a permission of its own.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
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
