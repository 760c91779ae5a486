import { Linking, Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidStyle,
  AuthorizationStatus,
  TriggerType,
} from 'react-native-notify-kit';
import { sharedValue } from '../../db/sharedValue';
import type { Reminder } from './plan';

const CHANNEL = 'daily';

/** The reminders handed to the system. One that it no longer holds has been shown. */
const handedOver = sharedValue<string[]>('reminders');

/** No change of time zone moves a reminder further than this. */
const FURTHEST_MOVE_MS = 26 * 3_600_000;

/** The library refuses a moment that has passed by the time it is asked. */
const MARGIN_MS = 1_000;

const isChannelBlocked = async (): Promise<boolean> =>
  Platform.OS === 'android' && notifee.isChannelBlocked(CHANNEL);

/** Whether the app may notify. It asks the user only if told to. */
export async function mayNotify({ ask = false } = {}): Promise<boolean> {
  const { authorizationStatus } = await (ask
    ? notifee.requestPermission({ alert: true, sound: true, badge: false })
    : notifee.getNotificationSettings());
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED && !(await isChannelBlocked());
}

/** Null in a browser, whose settings a page cannot open. */
export const openSystemSettings: (() => Promise<void>) | null = () =>
  Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings();

async function handOver({ id, at, title, body, url }: Reminder): Promise<void> {
  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      data: { url },
      android: {
        channelId: CHANNEL,
        smallIcon: 'ic_reminder',
        pressAction: { id: 'default', launchActivity: 'default' },
        style: { type: AndroidStyle.BIGTEXT, text: body },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: at,
      // The one kind that comes while the phone dozes and needs no exact-alarm permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

/** Makes these the only reminders. `plan` starts with today's, though its time may have passed. */
export async function replaceReminders(plan: Reminder[], channelName: string): Promise<void> {
  const before = (await handedOver.read()) ?? [];
  if (!plan.length && !before.length) return;

  // Today's stays though it is overdue: Android may deliver it some minutes late.
  const waiting = await notifee.getTriggerNotificationIds();
  const outdated = waiting.filter((id) => !plan.some((reminder) => reminder.id === id));
  if (outdated.length) await notifee.cancelTriggerNotifications(outdated);
  if (plan.length) await notifee.createChannel({ id: CHANNEL, name: channelName });

  const handed = new Set(before.filter((id) => plan.some((reminder) => reminder.id === id)));
  try {
    for (const reminder of plan) {
      const wait = reminder.at - Date.now();
      const wasShown =
        wait < FURTHEST_MOVE_MS && handed.has(reminder.id) && !waiting.includes(reminder.id);
      if (wasShown || wait < MARGIN_MS) continue;
      await handOver(reminder);
      handed.add(reminder.id);
    }
  } finally {
    await handedOver.write([...handed]);
  }
}
