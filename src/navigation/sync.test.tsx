import { keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import * as Keychain from 'react-native-keychain';
import { MemoryWebDav } from '../../scripts/remotes/memoryWebDav';
import { byId, launch, openTab, press, SLOW } from '../../test/phoneScreens';
import { Device, webDavCloud } from '../../test/syncDevice';
import { claimDatabase, keepConnection, readConnection } from '../store/sync/account/secrets';
import { writeBackup } from '../store/sync/backup/backupFile';
import { readDevice } from '../store/sync/engine/device';
import { watchSync } from '../store/sync/watchSync';

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.clearAllTimers());

async function openSettings() {
  watchSync(await launch());
  await openTab('Settings');
}

test('acceptance 10: a note from another device appears, and the password is in the keychain alone', async () => {
  const server = new MemoryWebDav();
  globalThis.fetch = async (url, request) => {
    const { status, text, headers } = await server.send(url, request);
    return { status, headers, text: async () => text };
  };
  await openSettings();
  await press(byId('sync-switch'));
  for (const [name, text] of Object.entries({ url: 'dav', user: 'u', password: 'secret-word' })) {
    await fireEvent.changeText(await screen.findByTestId(`webdav-${name}`), text);
  }
  await press(byId('sync-connect'));
  await screen.findByText(/^Last synced/, {}, SLOW);
  expect([...Keychain.items.values()]).toMatchObject([
    {
      password: expect.stringContaining('secret-word'),
      accessible: expect.stringMatching(/ThisDeviceOnly$/),
    },
  ]);

  const other = await Device.on(webDavCloud(server));
  await other.add({ body: 'from the tablet' });
  await other.sync();
  await openTab('Notes');
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  expect(await screen.findByText('from the tablet', {}, SLOW)).toBeTruthy();
});

test('a backup goes through the system’s pickers, and leaves no copy behind', async () => {
  const other = new Device();
  await other.add({ body: '备份里的' });
  const copy = `${tmpdir()}/导入 ${other.file.prepare('SELECT id FROM device').get().id}.json`;
  writeFileSync(copy, `\uFEFF${await writeBackup(other.db)}`);
  pick.mockResolvedValue([{ uri: 'content://backup', size: 900 }]);
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: encodeURI(`file://${copy}`) }]);
  let saved;
  saveDocuments.mockImplementation(async ({ sourceUris: [uri] }) => {
    saved = { url: new URL(uri), text: readFileSync(new URL(uri), 'utf8') };
    return [{ error: null }];
  });

  await openSettings();
  await press(byId('import-backup'));
  await screen.findByText(/^1 added/, {}, SLOW);
  await press(byId('export-backup'));
  await screen.findByText(/has been exported/, {}, SLOW);
  expect(saved.text).toContain('备份里的');
  expect([existsSync(copy), existsSync(saved.url)]).toEqual([false, false]);
});

test('a database restored onto another phone takes a new id there, and inherits no password', async () => {
  const { db } = new Device();
  await claimDatabase(db);
  await keepConnection({ kind: 'icloud', token: 'old' });
  const { id } = await readDevice(db);
  await claimDatabase(db);
  expect([(await readDevice(db)).id, await readConnection()]).toEqual([
    id,
    { kind: 'icloud', token: 'old' },
  ]);

  Keychain.items.clear();
  await claimDatabase(db);
  expect((await readDevice(db)).id).not.toBe(id);
  expect(await readConnection()).toBeNull();
});
