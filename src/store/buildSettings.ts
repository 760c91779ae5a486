import type { PackFile } from './pack/manifest';
import type { CloudKitSettings } from './sync/remotes/icloud/cloudKit';

/** What a build fixes. `scripts/phones/stagePack.ts` and `scripts/buildWeb.ts` fill it in. */
export interface BuildSettings {
  /** The content server, with no final slash. Empty in a browser, which asks its own origin. */
  contentUrl: string;
  /** The Ed25519 public keys, in hex, that may sign an update. */
  contentKeys: string[];
  /** The pack that ships with the app. On a phone, its `url` is its name among the app's files. */
  bundledPack: PackFile;
  /** Absent where the build was given no container. */
  iCloud?: CloudKitSettings;
}
