import { useCallback } from 'react';
import { getPreferences, updatePreferences } from '../domain/preferences';
import type { Preferences } from '../store/records/preferences';
import { useRuntime, useRuntimeSelector } from './useRuntime';

export function usePreference<Name extends Exclude<keyof Preferences, 'id'>>(
  name: Name,
): [Preferences[Name], (value: Preferences[Name]) => void] {
  const runtime = useRuntime();
  const value = useRuntimeSelector(() => getPreferences(runtime)[name]);
  const setValue = useCallback(
    (nextValue: Preferences[Name]) => updatePreferences(runtime, { [name]: nextValue }),
    [runtime, name],
  );
  return [value, setValue];
}
