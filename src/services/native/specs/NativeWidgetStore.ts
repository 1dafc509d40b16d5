import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  publishDocument(documentJson: string): Promise<void>;
  isPinSupported(): Promise<boolean>;
  /** `size` is a WidgetSize. Rejects when `isPinSupported` resolves with false. */
  requestPin(widgetId: string, size: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('WidgetStore');
