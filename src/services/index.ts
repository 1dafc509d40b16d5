import type { Billing } from './billing';
import type { FileService } from './files';
import type { KeyValueFile, SecretStore } from './storage';
import type { BackgroundScheduler, WidgetStore } from './widgets';

export interface NetworkStatus {
  isOnline(): Promise<boolean>;
  /** Returns the function that removes `listener`. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface Clipboard {
  getText(): Promise<string>;
  setText(text: string): void;
}

/** Base URLs, without a trailing slash. */
export interface Endpoints {
  managementApiUrl: string;
  getProjectApiUrl(projectRef: string): string;
  /** Sent with every request. The platform refuses a secret key whose User-Agent looks like a browser's. */
  defaultHeaders: Record<string, string>;
}

/** The app's contact with the device. An entry point creates the implementations. */
export interface Services {
  secretStore: SecretStore;
  keyValueFile: KeyValueFile;
  networkStatus: NetworkStatus;
  billing: Billing;
  widgetStore: WidgetStore;
  backgroundScheduler: BackgroundScheduler;
  files: FileService;
  clipboard: Clipboard;
  endpoints: Endpoints;
}
