import BackgroundFetch from 'react-native-background-fetch';
import { registerBackgroundWake } from '../../src/adapters/backgroundFetch';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(),
  registerHeadlessTask: jest.fn(),
  finish: jest.fn(),
}));

const headless = event =>
  BackgroundFetch.registerHeadlessTask.mock.lastCall[0](event);

it.each([
  ['a wake', () => BackgroundFetch.configure.mock.lastCall[1]('task'), 1],
  ['a timeout', () => BackgroundFetch.configure.mock.lastCall[2]('task'), 0],
  ['a headless wake', () => headless({ taskId: 'task', timeout: false }), 1],
  ['a headless timeout', () => headless({ taskId: 'task', timeout: true }), 0],
])('finishes the task after %s', async (_, fire, runCount) => {
  jest.clearAllMocks();
  const wake = jest.fn(async () => {});
  registerBackgroundWake(wake);
  await fire();
  expect(wake).toHaveBeenCalledTimes(runCount);
  expect(BackgroundFetch.finish.mock.calls).toEqual([['task']]);
});
