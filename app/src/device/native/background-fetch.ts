import BackgroundFetch from 'react-native-background-fetch';

/** Asks the system to run `work` now and then while the app is closed. The system decides when, and whether. */
export function runInBackground(work: () => Promise<void>): void {
  const finish = (taskId: string): void => BackgroundFetch.finish(taskId);
  const run = (taskId: string): Promise<void> => work().finally(() => finish(taskId));
  const options = {
    minimumFetchInterval: 15,
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
    requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  };

  // This rejects when the host has turned background refresh off, which is theirs to choose.
  BackgroundFetch.configure(options, run, finish).catch(() => {});
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => (timeout ? finish(taskId) : run(taskId)));
}
