import widgets from '../../store/daily/widget/NativeWidgets';
import type { Snapshot } from '../../store/daily/widget/snapshot';

/** WidgetKit's extension draws by itself. */
export function registerWidgets(): void {}

export async function showOnWidgets(snapshot: Snapshot): Promise<void> {
  await widgets?.reloadWidgets(JSON.stringify(snapshot));
}
