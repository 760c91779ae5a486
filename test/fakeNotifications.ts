import validateNotification from '../node_modules/react-native-notify-kit/src/validators/validateNotification';
import validateTrigger from '../node_modules/react-native-notify-kit/src/validators/validateTrigger';

const actual = (types) =>
  jest.requireActual(`../node_modules/react-native-notify-kit/src/types/${types}`);
const { AuthorizationStatus, EventType } = actual('Notification');

const fresh = () => ({
  status: AuthorizationStatus.NOT_DETERMINED,
  /** What the user will say when asked. */
  allows: true,
  timesAsked: 0,
  isChannelBlocked: false,
  waiting: new Map(),
  shown: [],
  initial: null,
});

/** The phone's side of react-native-notify-kit. What it is given passes the library's own checks. */
export const system = {
  ...fresh(),
  onEvent: undefined,
  reset: () => Object.assign(system, fresh()),
  withdraw: () => (system.status = AuthorizationStatus.DENIED),
  grant: () => (system.status = AuthorizationStatus.AUTHORIZED),
  deliverDue() {
    for (const [id, { notification, trigger }] of system.waiting) {
      if (trigger.timestamp > Date.now()) continue;
      system.waiting.delete(id);
      system.shown.push(notification);
    }
  },
  press: (notification) => system.onEvent({ type: EventType.PRESS, detail: { notification } }),
};

const settings = async () => ({ authorizationStatus: system.status });

export const library = {
  __esModule: true,
  ...actual('Notification'),
  ...actual('NotificationAndroid'),
  ...actual('Trigger'),
  default: {
    getNotificationSettings: settings,
    requestPermission() {
      system.timesAsked++;
      if (system.status === AuthorizationStatus.NOT_DETERMINED)
        (system.allows ? system.grant : system.withdraw)();
      return settings();
    },
    isChannelBlocked: async () => system.isChannelBlocked,
    createChannel: async ({ id }) => id,
    openNotificationSettings: jest.fn(),
    getTriggerNotificationIds: async () => [...system.waiting.keys()],
    cancelTriggerNotifications: async (ids) => ids.forEach((id) => system.waiting.delete(id)),
    async createTriggerNotification(notification, trigger) {
      validateNotification(notification);
      system.waiting.set(notification.id, { notification, trigger: validateTrigger(trigger) });
    },
    getInitialNotification: async () => system.initial && { notification: system.initial },
    onForegroundEvent: () => {},
    onBackgroundEvent: (handler) => (system.onEvent = handler),
  },
};
