import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** The way to the WidgetKit extension. Only iOS has this module. */
export interface Spec extends TurboModule {
  /** Replaces the snapshot in the App Group's folder, and has the widgets read it again. */
  reloadWidgets(snapshot: string): Promise<void>;
}

export default TurboModuleRegistry.get<Spec>('Widgets');
