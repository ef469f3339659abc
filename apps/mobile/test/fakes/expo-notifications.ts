import { AppState, Platform } from 'react-native';
import { registeredTasks, runTask } from './expo-task-manager';

export const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';
export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };
export const PermissionStatus = {
  GRANTED: 'granted',
  UNDETERMINED: 'undetermined',
  DENIED: 'denied',
};

interface Content {
  title: string;
  body: string;
  data: object;
  categoryIdentifier: string;
}
interface Request {
  identifier: string;
  content: Content;
  trigger: { type?: string; date?: number; channelId?: string };
}
interface Shown {
  request: Request;
  date: number;
}
interface Response {
  actionIdentifier: string;
  notification: Shown;
}
interface Action {
  identifier: string;
  buttonTitle: string;
  options: { opensAppToForeground: boolean };
}
type Handler = { handleNotification(shown: Shown): Promise<{ shouldShowBanner: boolean }> };

const android = Platform.OS === 'android';
const channels = new Set<string>();
const categories = new Map<string, Action[]>();
const listeners = new Set<(response: Response) => void>();
let handler: Handler | null = null;
let task: string | null = null;

/** What the operating system keeps. `refusals` counts the prompts answered with no. */
export const system = {
  allowed: true,
  refusals: 0,
  /** Android 13: permission was given, then notifications were switched off. */
  switchedOff: false,
  answerPrompt: true,
  prompts: 0,
  waiting: new Map<string, Request>(),
  tray: new Map<string, Shown>(),
  lastResponse: null as Response | null,
};

export async function getPermissionsAsync() {
  const { allowed, refusals, switchedOff } = system;
  // Android says "denied" before it has ever asked, and asks a second time.
  const refusedStatus = android || refusals > 0 ? 'denied' : 'undetermined';
  return {
    status: allowed && !switchedOff ? 'granted' : refusedStatus,
    granted: allowed,
    canAskAgain: allowed || refusals < (android ? 2 : 1),
  };
}

export async function requestPermissionsAsync() {
  const { canAskAgain } = await getPermissionsAsync();
  if (!system.allowed && canAskAgain && (!android || channels.size > 0)) {
    system.prompts += 1;
    system.allowed = system.answerPrompt;
    if (!system.allowed) system.refusals += 1;
  }
  return getPermissionsAsync();
}

export async function setNotificationChannelAsync(id: string) {
  channels.add(id);
}

export async function setNotificationCategoryAsync(id: string, actions: Action[]) {
  if (/[:-]/.test(id)) throw new Error(`The category "${id}" would not work.`);
  categories.set(id, actions);
}

export async function scheduleNotificationAsync(request: Request) {
  const { identifier, content, trigger } = request;
  if (!categories.has(content.categoryIdentifier)) throw new Error('The category is unknown.');
  if (android && !channels.has(trigger.channelId ?? '')) throw new Error('The channel is unknown.');
  if (trigger.date === undefined) await present(request);
  else if (trigger.date > Date.now()) system.waiting.set(identifier, request);
  else if (!android) throw new Error('time interval must be greater than 0');
  // iOS silently keeps only 64.
  if (!android && system.waiting.size > 64) system.waiting.delete(identifier);
  return identifier;
}

export const getAllScheduledNotificationsAsync = async () => [...system.waiting.values()];
export const getPresentedNotificationsAsync = async () => [...system.tray.values()];
export const cancelScheduledNotificationAsync = async (id: string) =>
  void system.waiting.delete(id);
export const cancelAllScheduledNotificationsAsync = async () => system.waiting.clear();
export const dismissNotificationAsync = async (id: string) => void system.tray.delete(id);
export const dismissAllNotificationsAsync = async () => system.tray.clear();
export const setNotificationHandler = (next: Handler) => void (handler = next);
export const getLastNotificationResponse = () => system.lastResponse;
export const clearLastNotificationResponse = () => void (system.lastResponse = null);

export function addNotificationResponseReceivedListener(listener: (response: Response) => void) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export async function registerTaskAsync(name: string) {
  task = name;
  registeredTasks.set(name, {});
}

async function present(request: Request): Promise<void> {
  const shown = { request, date: Date.now() };
  // The app has a say only while it is in front.
  const asked = AppState.currentState === 'active' && listeners.size > 0;
  if (asked && handler && !(await handler.handleNotification(shown)).shouldShowBanner) return;
  if (system.allowed) system.tray.set(request.identifier, shown);
}

/** Fires the alarms whose time has come. */
export async function fireAlarms(): Promise<void> {
  const due = [...system.waiting.values()].filter(({ trigger }) => trigger.date! <= Date.now());
  for (const request of due) {
    system.waiting.delete(request.identifier);
    await present(request);
  }
}

export function buttonsOf({ content }: Request): Action[] {
  return categories.get(content.categoryIdentifier) ?? [];
}

/** Taps a notification, or the button of that title. Settles when Android's task has ended. */
export async function tap(notification: Shown, buttonTitle?: string): Promise<void> {
  const { request } = notification;
  const button = buttonsOf(request).find((each) => each.buttonTitle === buttonTitle);
  if (buttonTitle && !button) throw new Error(`The notification has no "${buttonTitle}".`);
  if (!android || !button) system.tray.delete(request.identifier);

  const response = {
    actionIdentifier: button?.identifier ?? DEFAULT_ACTION_IDENTIFIER,
    notification,
  };
  // A closed app's listener cannot be relied on for a button that does not open it.
  if (listeners.size > 0 || button?.options.opensAppToForeground !== false) {
    system.lastResponse = response;
    for (const listener of listeners) listener(response);
  }
  if (!android || !button || !task || AppState.currentState === 'active') return;
  const { data, ...rest } = request.content;
  const content = { ...rest, dataString: JSON.stringify(data) };
  await runTask(task, {
    ...response,
    notification: { ...notification, request: { ...request, content } },
  });
}
