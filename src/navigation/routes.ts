import type { LinkingOptions, NavigatorScreenParams } from '@react-navigation/native';
import type { LibraryParams } from '../screens/Library/LibraryScreen';
import type { NoteEditorParams } from '../screens/NoteEditor/NoteEditorScreen';
import type { ReaderParams } from '../screens/Reader/params';
import { DOCUMENT_TYPES } from '../store/law/types';

export type TabParams = {
  Library: LibraryParams;
  Search: undefined;
  Notes: undefined;
  Settings: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams>;
  Reader: ReaderParams;
  NoteEditor: NoteEditorParams;
  Sources: undefined;
  NotFound: undefined;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation learns the routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- it merges with theirs
    interface RootParamList extends StackParams {}
  }
}

// Anyone can type an address, so a value that makes no sense counts as absent.
const whole = (value: string): number | undefined =>
  /^\d+$/.test(value) ? Number(value) : undefined;
const oneOf =
  (...values: readonly string[]) =>
  (value: string): string | undefined =>
    values.includes(value) ? value : undefined;

const PASSAGE = { lang: oneOf('zh', 'en'), start: whole, end: whole };

export const LINKING: LinkingOptions<StackParams> = {
  prefixes: [],
  config: {
    // So that a page opened by its address has a way back.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Library: { path: 'library', alias: ['', 'index.html'] },
          Search: 'search',
          Notes: 'notes',
          Settings: 'settings',
        },
      },
      Reader: {
        path: 'read/:id',
        parse: { ...PASSAGE, paragraph: whole, item: whole, type: oneOf(...DOCUMENT_TYPES) },
      },
      NoteEditor: { path: 'notes/:id', parse: PASSAGE },
      Sources: 'settings/sources',
      NotFound: '*',
    },
  },
};
