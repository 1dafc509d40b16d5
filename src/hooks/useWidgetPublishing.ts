import { useEffect } from 'react';
import { watchWidgets } from '../domain/widgets/watchWidgets';
import { useIsForeground } from './useIsForeground';
import { useRuntime } from './useRuntime';

/** Keeps the widgets current while the app is open. A background run publishes once, at its end. */
export function useWidgetPublishing(): void {
  const runtime = useRuntime();
  const isForeground = useIsForeground();
  useEffect(() => (isForeground ? watchWidgets(runtime) : undefined), [runtime, isForeground]);
}
