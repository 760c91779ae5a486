import * as common from './common';
import * as correction from './correction';
import * as daily from './daily';
import * as library from './library';
import * as notes from './notes';
import * as player from './player';
import * as reader from './reader';
import * as related from './related';
import * as search from './search';
import * as settings from './settings';
import * as startup from './startup';
import * as sync from './sync';
import * as updates from './updates';

export const en = {
  ...common.en,
  ...correction.en,
  ...daily.en,
  ...library.en,
  ...notes.en,
  ...player.en,
  ...reader.en,
  ...related.en,
  ...search.en,
  ...settings.en,
  ...startup.en,
  ...sync.en,
  ...updates.en,
};

export const zh: typeof en = {
  ...common.zh,
  ...correction.zh,
  ...daily.zh,
  ...library.zh,
  ...notes.zh,
  ...player.zh,
  ...reader.zh,
  ...related.zh,
  ...search.zh,
  ...settings.zh,
  ...startup.zh,
  ...sync.zh,
  ...updates.zh,
};
