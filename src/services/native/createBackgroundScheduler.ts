import { Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import type { BackgroundScheduler } from '../widgets';

const MINIMUM_INTERVAL_MINUTES = 15;

export function createBackgroundScheduler(): BackgroundScheduler {
  let registeredTask: (() => Promise<void>) | undefined;
  let isConfigured = false;
  let isRunning = false;

  async function runTask(taskId: string): Promise<void> {
    isRunning = true;
    try {
      await registeredTask?.();
    } finally {
      isRunning = false;
      BackgroundFetch.finish(taskId);
    }
  }

  async function isAvailable(): Promise<boolean> {
    return (await BackgroundFetch.status()) === BackgroundFetch.STATUS_AVAILABLE;
  }

  async function start(): Promise<void> {
    // On Android, `configure` ends the run in progress and replaces the scheduled job.
    if (isConfigured || isRunning) {
      return;
    }
    isConfigured = true;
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
      isConfigured = false;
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
      if (Platform.OS === 'ios') {
        void start();
      }
    },
    start,
    async stop() {
      isConfigured = false;
      isRunning = false;
      await BackgroundFetch.stop();
    },
    isAvailable,
  };
}
