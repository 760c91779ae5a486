import { PixelRatio } from 'react-native';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';
import { ArticleWidget } from './ArticleWidget';
import { cardAt, type Snapshot } from '../../store/daily/widget/snapshot';
import { readSnapshot, writeSnapshot } from '../../store/daily/widget/snapshotFile';
import { defaultSettings, interfaceLanguageOf } from '../../store/settings/settings';
import { DARK, LIGHT } from '../../theme/colors';
import { invitationIn } from './wording';

/** Android's widgets, by their classes in `Widgets.kt`. */
const KINDS = { DailyWidget: 'daily', FavouriteWidget: 'favourite' } as const;

function draw(snapshot: Snapshot | null, info: WidgetInfo): WidgetRepresentation {
  const card = snapshot
    ? cardAt(snapshot, KINDS[info.widgetName as keyof typeof KINDS], Date.now())
    : invitationIn(interfaceLanguageOf(defaultSettings()));
  const props = { card, size: info, fontScale: PixelRatio.getFontScale() };
  return {
    light: <ArticleWidget {...props} colors={LIGHT} />,
    dark: <ArticleWidget {...props} colors={DARK} />,
  };
}

/** The task that Android runs with the app closed. It reads the snapshot and nothing else. */
export function registerWidgets(): void {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) =>
    renderWidget(draw(await readSnapshot(), widgetInfo)),
  );
}

export async function showOnWidgets(snapshot: Snapshot): Promise<void> {
  await writeSnapshot(snapshot);
  for (const widgetName of Object.keys(KINDS)) {
    await requestWidgetUpdate({ widgetName, renderWidget: (info) => draw(snapshot, info) });
  }
}
