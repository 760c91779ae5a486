import { generateKeyPairSync, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { join } from 'node:path';
import { publicKeyOf } from '../content/publish/keys';
import { stagePack } from '../scripts/phones/stagePack';
import { FakePhone } from './fakePhone';
import { smallPack } from './smallPack';

/** The phone app with no screen: its real host and store, on a stand-in phone and a small pack. */
export class PhoneApp {
  phone: FakePhone;
  /** Signs what this app accepts. */
  key = generateKeyPairSync('ed25519').privateKey;
  store;

  private preferences = jest.requireActual('@react-native-async-storage/async-storage');

  constructor(
    os: 'ios' | 'android',
    private contentUrl = '',
  ) {
    this.phone = new FakePhone(os);
  }

  pack(version, changes?) {
    return smallPack(join(this.phone.root, `${randomUUID()}.sqlite`), version, changes);
  }

  /** Installs a build of the app, over any other. */
  install(version) {
    stagePack(this.pack(version), this.phone.assets, { CONTENT_PUBLIC_KEY: publicKeyOf(this.key) });
  }

  /** Launches the app, lets it settle, and returns the text of article 1. */
  async start() {
    this.phone.launch();
    jest.doMock('@react-native-async-storage/async-storage', () => this.preferences);
    const staged = fs.readFileSync(join(this.phone.assets, 'build-settings.json'), 'utf8');
    const settings = { ...JSON.parse(staged), contentUrl: this.contentUrl };
    const host = this.require('db/phone/host').phoneHost(settings);
    this.store = this.require('startApp').startApp(host);
    return this.read();
  }

  async read() {
    await this.store.dispatch(this.require('startApp').whenReady());
    await this.services.host.packs.exclusively(async () => {});
    const rows = await this.services.pack.all(`SELECT text_zh FROM article WHERE id = 'cc-2020:1'`);
    return rows[0].text_zh;
  }

  /** A module of `src/store`, as this launch has it. */
  require(path) {
    return jest.requireActual(`../src/store/${path}`);
  }

  get services() {
    return this.store.dispatch((_, __, services) => services);
  }

  changes() {
    return this.require('pack/changes').readChanges(this.services.openPack.version);
  }

  packFiles() {
    return this.phone.files().filter((file) => !file.includes('user-data'));
  }

  /** Runs `work`, killing the app in its write with this index. Says whether it came that far. */
  async untilKilled(at, work) {
    this.phone.fault = { at, by: 'kill' };
    const killed = new Promise((resolve) => (this.phone.onKilled = () => resolve(true)));
    const wasKilled = await Promise.race([killed, work().then(() => false)]);
    this.phone.fault = undefined;
    return wasKilled;
  }

  async dispose() {
    await this.preferences.default.clear();
    this.phone.dispose();
  }
}
