import { useEffect, useState } from 'react';
import { importSnippets, INITIAL_IMPORT_PROGRESS } from '../domain/queries/snippetImport';
import { describeError } from '../networking/describeError';
import { useActiveConnection } from './useConnections';
import { useRuntime } from './useRuntime';

type ImportEnd = { status: 'finished' } | { status: 'failed'; message: string };

/** Imports the active project's snippets from mount until unmount. `end` is null while the import runs. */
export function useSnippetImport() {
  const runtime = useRuntime();
  const connectionId = useActiveConnection().id;
  const [attemptCount, setAttemptCount] = useState(1);
  const [progress, setProgress] = useState(INITIAL_IMPORT_PROGRESS);
  const [end, setEnd] = useState<ImportEnd | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    importSnippets(runtime, connectionId, { signal: controller.signal, onProgress: setProgress }).then(
      () => setEnd({ status: 'finished' }),
      error => controller.signal.aborted || setEnd({ status: 'failed', message: describeError(error) }),
    );
    return () => controller.abort();
  }, [runtime, connectionId, attemptCount]);

  function retryImport(): void {
    setProgress(INITIAL_IMPORT_PROGRESS);
    setEnd(null);
    setAttemptCount(attemptCount + 1);
  }

  return { progress, end, retryImport };
}
