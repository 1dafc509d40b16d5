/** Returns a controller that also aborts when `parentSignal` does. Call `unlink` when the work ends. */
export function createLinkedAbortController(parentSignal?: AbortSignal) {
  const controller = new AbortController();
  const abort = () => controller.abort();
  if (parentSignal?.aborted) {
    abort();
  }
  parentSignal?.addEventListener('abort', abort);
  return { controller, unlink: () => parentSignal?.removeEventListener('abort', abort) };
}
