type Executor = (body: { data?: unknown; error: null }) => Promise<unknown>;

/** What this process has defined, and what the system remembers across launches. */
export const definedTasks = new Map<string, Executor>();
export const registeredTasks = new Map<string, object>();

export function defineTask(name: string, executor: Executor): void {
  definedTasks.set(name, executor);
}

export const isTaskDefined = (name: string): boolean => definedTasks.has(name);
export const isTaskRegisteredAsync = async (name: string) => registeredTasks.has(name);
export const getTaskOptionsAsync = async (name: string) => registeredTasks.get(name) ?? null;

/** Runs a registered task as the system does, which unregisters one that it finds undefined. */
export async function runTask(name: string, data?: unknown): Promise<unknown> {
  if (!registeredTasks.has(name)) throw new Error(`The task "${name}" is not registered.`);
  const executor = definedTasks.get(name);
  if (!executor) registeredTasks.delete(name);
  return executor?.({ data, error: null });
}
