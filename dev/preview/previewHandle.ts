import type { Runtime } from '../../src/domain/runtime';
import type { FakeServices } from '../fakes/fakeServices';
import { DEFAULT_STAND_IN_PORT } from '../standIn/client';

/** What the panel and the browser tests use to control the running app's device. */
export interface PreviewHandle {
  services: FakeServices;
  getRuntime(): Promise<Runtime>;
}

export const PREVIEW_READY_EVENT = 'rowlight-preview-ready';

declare global {
  interface Window {
    rowlightPreview?: PreviewHandle;
    /** Set by a browser test that runs a stand-in of its own. */
    rowlightStandInUrl?: string;
    /** Called before the app launches, so that a browser test can change the device first. */
    rowlightBeforeLaunch?: (services: FakeServices) => void;
  }
}

export function getStandInUrl(): string {
  return (
    window.rowlightStandInUrl ?? `http://127.0.0.1:${import.meta.env.STAND_IN_PORT ?? DEFAULT_STAND_IN_PORT}`
  );
}
