import { Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { createBackgroundScheduler } from '../../../src/services/native/createBackgroundScheduler';

jest.mock('react-native-background-fetch', () => ({
  STATUS_AVAILABLE: 2,
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
  status: jest.fn(),
  stop: jest.fn(),
}));

const STATUS_DENIED = 1;

function registerTask(task) {
  createBackgroundScheduler().registerTask(task);
  return {
    sendEvent: BackgroundFetch.configure.mock.calls[0][1],
    sendHeadlessEvent: BackgroundFetch.registerHeadlessTask.mock.calls[0][0],
  };
}

beforeEach(() => jest.resetAllMocks());
afterEach(() => jest.restoreAllMocks());

test('a run is finished only after the task', async () => {
  const steps = [];
  BackgroundFetch.finish.mockImplementation(taskId => steps.push(`finish ${taskId}`));
  const { sendEvent } = registerTask(() => Promise.resolve().then(() => steps.push('task')));

  await sendEvent('run-1');

  expect(steps).toEqual(['task', 'finish run-1']);
});

test('a run is finished when the task fails', async () => {
  const { sendHeadlessEvent } = registerTask(() => Promise.reject(new Error('Keystore locked')));

  await expect(sendHeadlessEvent({ taskId: 'run-1', timeout: false })).rejects.toThrow('Keystore locked');

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('run-1');
});

test('a headless timeout finishes the run without starting the task', async () => {
  const task = jest.fn();

  await registerTask(task).sendHeadlessEvent({ taskId: 'run-1', timeout: true });

  expect(task).not.toHaveBeenCalled();
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('run-1');
});

test('start resolves while background refresh is turned off', async () => {
  BackgroundFetch.configure.mockRejectedValue(new Error('1'));
  BackgroundFetch.status.mockResolvedValue(STATUS_DENIED);

  await expect(createBackgroundScheduler().start()).resolves.toBeUndefined();
});

test('start rejects when scheduling fails for another reason', async () => {
  BackgroundFetch.configure.mockRejectedValue(new Error('Scheduler failed'));
  BackgroundFetch.status.mockResolvedValue(BackgroundFetch.STATUS_AVAILABLE);

  await expect(createBackgroundScheduler().start()).rejects.toThrow('Scheduler failed');
});

test('a headless run on Android leaves its job in place', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const scheduler = createBackgroundScheduler();
  scheduler.registerTask(scheduler.start);

  await BackgroundFetch.registerHeadlessTask.mock.calls[0][0]({ taskId: 'run-1', timeout: false });

  expect(BackgroundFetch.configure).not.toHaveBeenCalled();
});

test('a second start leaves the job in place', async () => {
  const scheduler = createBackgroundScheduler();
  await scheduler.start();

  await scheduler.start();

  expect(BackgroundFetch.configure).toHaveBeenCalledTimes(1);
});

test('start schedules again after stop', async () => {
  const scheduler = createBackgroundScheduler();
  await scheduler.start();
  await scheduler.stop();

  await scheduler.start();

  expect(BackgroundFetch.configure).toHaveBeenCalledTimes(2);
});

test('start tries again after the system refused', async () => {
  BackgroundFetch.configure.mockRejectedValueOnce(new Error('1'));
  BackgroundFetch.status.mockResolvedValue(STATUS_DENIED);
  const scheduler = createBackgroundScheduler();
  await scheduler.start();

  await scheduler.start();

  expect(BackgroundFetch.configure).toHaveBeenCalledTimes(2);
});
