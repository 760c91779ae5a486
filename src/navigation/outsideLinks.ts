import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';
import { ORIGIN } from '../screens/shared/origin';
import { initialReminderUrl, onReminderPressed } from '../store/daily/reminder/presses';

/** Apple's sign-in page returns by this link, which the sync screen is waiting for. */
const SIGN_IN = /^civilcode:\/*icloud\b/i;

/** How a phone learns of an address: from a link or a widget, or from a reminder. */
export const OUTSIDE_LINKS: Omit<LinkingOptions<object>, 'config'> = {
  prefixes: [ORIGIN],
  filter: (url) => !SIGN_IN.test(url),
  async getInitialURL() {
    const [reminder, link] = await Promise.all([initialReminderUrl(), Linking.getInitialURL()]);
    return reminder ?? link;
  },
  subscribe(open) {
    const links = Linking.addEventListener('url', ({ url }) => open(url));
    const stopPresses = onReminderPressed(open);
    return () => {
      links.remove();
      stopPresses();
    };
  },
};

/** On phones `subscribe` hears of reminders. A browser's linking never calls it. */
export const useReminderLinks = (): void => undefined;
