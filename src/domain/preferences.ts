import { DEFAULT_PREFERENCES, type Preferences } from '../store/records/preferences';
import type { Runtime } from './runtime';

export function getPreferences({ stores }: Runtime): Preferences {
  return stores.preferences.getRecord(DEFAULT_PREFERENCES.id) ?? DEFAULT_PREFERENCES;
}

export function updatePreferences(runtime: Runtime, patch: Partial<Omit<Preferences, 'id'>>): void {
  runtime.stores.preferences.saveRecord({ ...getPreferences(runtime), ...patch });
}
