export interface SingleFlight<Result> {
  /** Starts `task`, or joins the task that is already running under `key`. */
  run(key: string, task: () => Promise<Result>): Promise<Result>;
}

export function createSingleFlight<Result>(): SingleFlight<Result> {
  const runningTasks = new Map<string, Promise<Result>>();
  return {
    run(key, task) {
      const promise = runningTasks.get(key) ?? task().finally(() => runningTasks.delete(key));
      runningTasks.set(key, promise);
      return promise;
    },
  };
}
