import { createLinkedAbortController } from '../../utils/abort';

/** Knows the requests in flight, so that switching or deleting a connection can abort them. */
export function createRequestTracker() {
  const connectionIdByController = new Map<AbortController, string>();

  return {
    async trackRequest<Result>(
      connectionId: string,
      callerSignal: AbortSignal | undefined,
      send: (signal: AbortSignal) => Promise<Result>,
    ): Promise<Result> {
      const { controller, unlink } = createLinkedAbortController(callerSignal);
      connectionIdByController.set(controller, connectionId);
      try {
        return await send(controller.signal);
      } finally {
        connectionIdByController.delete(controller);
        unlink();
      }
    },

    abortRequests(connectionId: string): void {
      connectionIdByController.forEach((requestConnectionId, controller) => {
        if (requestConnectionId === connectionId) {
          controller.abort();
        }
      });
    },
  };
}

export type RequestTracker = ReturnType<typeof createRequestTracker>;
