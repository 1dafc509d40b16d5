import BackgroundFetch from 'react-native-background-fetch';
import type { BackgroundScheduler } from '../widgets';

const MINIMUM_INTERVAL_MINUTES = 15;

export function createBackgroundScheduler(): BackgroundScheduler {
  let registeredTask: (() => Promise<void>) | undefined;

  async function runTask(taskId: string): Promise<void> {
    try {
      await registeredTask?.();
    } finally {
      BackgroundFetch.finish(taskId);
    }
  }

  async function isAvailable(): Promise<boolean> {
    return (await BackgroundFetch.status()) === BackgroundFetch.STATUS_AVAILABLE;
  }

  async function start(): Promise<void> {
    try {
      await BackgroundFetch.configure(
        {
          minimumFetchInterval: MINIMUM_INTERVAL_MINUTES,
          requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
          stopOnTerminate: false,
          startOnBoot: true,
          enableHeadless: true,
        },
        runTask,
        BackgroundFetch.finish,
      );
    } catch (error) {
      // iOS rejects while Background App Refresh is off. That is a setting, which `isAvailable` reports.
      if (await isAvailable()) {
        throw error;
      }
    }
  }

  return {
    registerTask(task) {
      registeredTask = task;
      BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
        timeout ? BackgroundFetch.finish(taskId) : runTask(taskId),
      );
      // iOS holds the run that launched the process until `configure` is called, which also schedules runs.
      void start();
    },
    start,
    async stop() {
      await BackgroundFetch.stop();
    },
    isAvailable,
  };
}
