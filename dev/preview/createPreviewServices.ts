import type { PlanId } from '../../src/services/billing';
import type { KeyValueStore } from '../../src/services/storage';
import { createFakeBilling } from '../fakes/fakeBilling';
import { createFakeFiles, type SharedItem } from '../fakes/fakeFiles';
import { createFakeServices, type FakeServices } from '../fakes/fakeServices';
import { createFakeKeyValueFile, createFakeSecretStore } from '../fakes/fakeStorage';
import { createStandInClient } from '../standIn/client';
import { getStandInUrl } from './previewHandle';

const OWNED_PLAN_KEY = 'ownedPlan';

function createLocalStorageStore(prefix: string): KeyValueStore {
  return {
    getString: key => localStorage.getItem(prefix + key) ?? undefined,
    setString: (key, value) => localStorage.setItem(prefix + key, value),
    remove: key => localStorage.removeItem(prefix + key),
    listKeys: () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
}

/** The browser's download stands in for the share sheet. */
function downloadSharedItem({ fileName, blob }: SharedItem): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName ?? 'shared.txt';
  link.click();
}

/** Creates a fake device whose stored data survives a reload, as a phone's survives a restart. */
export function createPreviewServices(): FakeServices {
  const services = createFakeServices(createStandInClient(getStandInUrl()).endpoints);
  services.networkStatus.setOnline(navigator.onLine);
  window.addEventListener('online', () => services.networkStatus.setOnline(true));
  window.addEventListener('offline', () => services.networkStatus.setOnline(false));

  return {
    ...services,
    secretStore: createFakeSecretStore(createLocalStorageStore('keystore:')),
    keyValueFile: createFakeKeyValueFile(createLocalStorageStore('data:')),
    billing: createFakeBilling((localStorage.getItem(OWNED_PLAN_KEY) || null) as PlanId | null, plan =>
      localStorage.setItem(OWNED_PLAN_KEY, plan ?? ''),
    ),
    files: createFakeFiles(downloadSharedItem),
    clipboard: {
      getText: () => navigator.clipboard.readText(),
      setText: text => navigator.clipboard.writeText(text),
    },
  };
}
