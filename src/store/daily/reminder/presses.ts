import notifee, { EventType, type Event, type Notification } from 'react-native-notify-kit';

type Open = (url: string) => void;

let open: Open | undefined;
let isStarting = true;
/** A press that came with no screen to show it. */
let unanswered: Notification | undefined;
const answered = new Set<string | undefined>();

/** A press that starts the app is told twice: as an event, and as the initial notification. */
function urlOnce(notification: Notification | undefined): string | undefined {
  if (!notification || answered.has(notification.id)) return undefined;
  answered.add(notification.id);
  return notification.data?.url as string | undefined;
}

function pressed({ type, detail }: Event): void {
  if (type !== EventType.PRESS) return;
  if (!open || isStarting) return void (unanswered = detail.notification);
  const url = urlOnce(detail.notification);
  if (url) open(url);
}

/** For the entry file. Android wakes the app for `onDelivered`; iOS does not. */
export function listenToReminders(onDelivered: () => Promise<void>): void {
  notifee.onForegroundEvent(pressed);
  notifee.onBackgroundEvent(async (event) => {
    pressed(event);
    if (event.type === EventType.DELIVERED) await onDelivered();
  });
}

/** The address of the reminder that started the app, if one did. */
export async function initialReminderUrl(): Promise<string | undefined> {
  isStarting = true;
  const initial = await notifee.getInitialNotification().catch(() => null);
  const url = urlOnce(unanswered ?? initial?.notification);
  unanswered = undefined;
  isStarting = false;
  return url;
}

export function onReminderPressed(listener: Open): () => void {
  open = listener;
  return () => (open = undefined);
}
