import type { WidgetSize } from '../types/widgetDocument';

/** The store that the app shares with its home screen widgets. */
export interface WidgetStore {
  /** Replaces the shared document atomically and reloads every placed widget. */
  publishDocument(documentJson: string): Promise<void>;
  /** Whether the launcher lets the app place a widget. Always false on iOS. */
  isPinSupported(): Promise<boolean>;
  /** Opens the launcher's placement dialog. The launcher reports no refusal. */
  requestPin(widgetId: string, size: WidgetSize): Promise<void>;
}

export interface BackgroundScheduler {
  /** Sets the function that every background run awaits. Call it synchronously from the entry point. */
  registerTask(task: () => Promise<void>): void;
  /** Asks the system for a run about every 15 minutes. Idempotent. */
  start(): Promise<void>;
  stop(): Promise<void>;
  /** False when the user or the system has turned background refresh off. */
  isAvailable(): Promise<boolean>;
}
