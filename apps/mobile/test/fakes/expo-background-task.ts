import { isTaskDefined, registeredTasks } from './expo-task-manager';

export const BackgroundTaskResult = { Success: 1, Failed: 2 };

/** Like the real one, it keeps the old options of a task that is already registered. */
export async function registerTaskAsync(name: string, options: object = {}): Promise<void> {
  if (!isTaskDefined(name)) throw new Error(`Task '${name}' is not defined.`);
  if (!registeredTasks.has(name)) registeredTasks.set(name, options);
}

export async function unregisterTaskAsync(name: string): Promise<void> {
  registeredTasks.delete(name);
}
