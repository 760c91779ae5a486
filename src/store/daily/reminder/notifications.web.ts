import { inOneTab } from '../../db/otherTabs';
import { sharedValue } from '../../db/sharedValue';
import type { Reminder } from './plan';
import { reminderPressed } from './presses.web';

/** The last reminder that any tab showed. */
const lastShown = sharedValue<string>('reminded');

/** A timer stands still while the computer sleeps, so the clock is read this often. */
const LONGEST_WAIT_MS = 60_000;

let waiting: Reminder[] = [];
let timer: ReturnType<typeof setTimeout> | undefined;

export async function mayNotify({ ask = false } = {}): Promise<boolean> {
  if (!('Notification' in window)) return false;
  return (ask ? await Notification.requestPermission() : Notification.permission) === 'granted';
}

export const openSystemSettings = null;

async function show({ id, title, body, url }: Reminder): Promise<void> {
  if ((await lastShown.read()) === id) return;
  // On a full disk, twice is better than never.
  await lastShown.write(id).catch(() => undefined);
  const options = { body, tag: id, icon: '/icon-192.png', data: url };
  try {
    const notification = new Notification(title, options);
    notification.onclick = () => {
      window.focus();
      notification.close();
      reminderPressed(url);
    };
  } catch {
    // Browsers on phones leave it to the service worker. See `web/public/reminder.js`.
    await (await navigator.serviceWorker.getRegistration())?.showNotification(title, options);
  }
}

function showWhenDue(): void {
  clearTimeout(timer);
  const now = Date.now();
  const due = waiting.findLast(({ at }) => at <= now);
  waiting = waiting.filter(({ at }) => at > now);
  // A browser that refuses storage could not have stored the switch either.
  if (due) inOneTab('reminder', () => show(due)).catch(() => undefined);
  if (waiting[0]) timer = setTimeout(showWhenDue, Math.min(waiting[0].at - now, LONGEST_WAIT_MS));
}

export async function replaceReminders(plan: Reminder[]): Promise<void> {
  const known = new Set(waiting.map(({ id }) => id));
  waiting = plan.filter(({ id, at }) => at > Date.now() || known.has(id));
  showWhenDue();
}
