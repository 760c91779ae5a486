import { waitFor } from '@testing-library/react-native';
import { CloudKitStandIn } from '../../../../scripts/remotes/cloudKitStandIn';
import { PACK } from '../../../../test/pack';
import { SLOW } from '../../../../test/phoneScreens';
import { nodeHost } from '../../db/host.node';
import { startApp, whenReady } from '../../startApp';
import native from './NativeICloud';
import { tryAccount, turnSyncOn } from '../connect';
import { selectSync } from '../syncSlice';
import { watchSync } from '../watchSync';

jest.mock('./NativeICloud', () => ({
  accountStatus: jest.fn(),
  webAuthToken: jest.fn(),
  onAccountChanged: jest.fn(),
}));

const iCloud = { url: '', container: 'iCloud.test', environment: 'development', apiToken: 'api' };
let host, onDevice, requests;

beforeEach(async () => {
  jest.useFakeTimers({ advanceTimers: true });
  // The server goes on honouring a token, whatever becomes of the device's account.
  const server = new CloudKitStandIn();
  [onDevice, requests] = ['first', []];
  native.accountStatus.mockImplementation(async () => (onDevice ? 'available' : 'noAccount'));
  native.webAuthToken.mockImplementation(async () => server.signIn(onDevice));
  globalThis.fetch = async (url, request) => {
    requests.push(url);
    const { status, text, headers } = await server.send(url, request);
    return { status, headers, text: async () => text };
  };
  host = nodeHost(PACK, ':memory:', { iCloud });
  const userData = await host.openUserData();
  host.openUserData = async () => userData;
});
afterEach(() => jest.clearAllTimers());

async function start() {
  const store = startApp(host);
  await store.dispatch(whenReady());
  watchSync(store);
  return store;
}

const until = (store, status) =>
  waitFor(() => expect(selectSync(store.getState())).toMatchObject(status), SLOW);

async function connected() {
  const store = await start();
  const tried = await store.dispatch(tryAccount(null, new AbortController().signal));
  await store.dispatch(turnSyncOn(tried));
  await until(store, { lastSyncAt: expect.any(Number), isRunning: false, problem: null });
  requests.length = 0;
  return store;
}

describe.each([
  ['signs out', null, 'signedOut'],
  ['changes its account', 'second', 'otherAccount'],
])('on iOS, sync pauses and sends nothing when the device %s', (_, account, problem) => {
  const expectPause = async (store) => {
    await until(store, { problem });
    expect(requests.filter((url) => !url.includes('users/current'))).toEqual([]);
  };

  test('while the app runs', async () => {
    const store = await connected();
    onDevice = account;
    await native.onAccountChanged.mock.lastCall[0]();
    await expectPause(store);
  });

  test('while the app is closed', async () => {
    await connected();
    jest.clearAllTimers();
    onDevice = account;
    await expectPause(await start());
  });
});
