import BackgroundFetch from 'react-native-background-fetch';

const SHORTEST_INTERVAL_MIN = 15;

/** Rejects when the wearer has turned Background App Refresh off. */
export function registerBackgroundWake(wake) {
  const finish = taskId => BackgroundFetch.finish(taskId);
  const run = taskId => wake().finally(() => finish(taskId));

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? finish(taskId) : run(taskId),
  );
  return BackgroundFetch.configure(
    {
      minimumFetchInterval: SHORTEST_INTERVAL_MIN,
      enableHeadless: true,
      stopOnTerminate: false,
      startOnBoot: true,
    },
    run,
    finish,
  );
}
