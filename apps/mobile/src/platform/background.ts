import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK = 'lectern-sync';
const SHORTEST_INTERVAL_MINUTES = 15;

/**
 * Has the system run `sync` now and then while the app is closed. Call it from the entry file:
 * a headless launch mounts nothing, and a task that it finds undefined is unregistered.
 */
export async function keepWorkingWhenClosed(sync: () => Promise<void>): Promise<void> {
  const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
  TaskManager.defineTask(TASK, () =>
    sync().then(
      () => Success,
      () => Failed,
    ),
  );

  const options = { minimumInterval: SHORTEST_INTERVAL_MINUTES };
  if (await TaskManager.isTaskRegisteredAsync(TASK)) {
    const current = await TaskManager.getTaskOptionsAsync<Partial<typeof options> | null>(TASK);
    if (current?.minimumInterval === options.minimumInterval) return;
    // Registering again would keep the options of the version installed before.
    await BackgroundTask.unregisterTaskAsync(TASK);
  }
  await BackgroundTask.registerTaskAsync(TASK, options);
}
