import { MINUTE, SECOND } from '@lectern/domain';
import {
  type Permission,
  type PushAction,
  type PushButton,
  type PushChannel,
  type PushMessage,
  pushMessageSchema,
  type PushReceiver,
} from '@lectern/offline/reminders';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import { BUTTON_LABELS } from './push-buttons';

const IS_ANDROID = Platform.OS === 'android';
const CHANNEL = 'reminders';
const TASK = 'lectern-notification-button';
/** A date that passes on its way to the system is dropped by Android and refused by iOS. */
const SOONEST_DATE_MS = 2 * SECOND;
const ACTIONS: Record<string, PushAction> = {
  [Notifications.DEFAULT_ACTION_IDENTIFIER]: 'open',
  later: 'later',
  calendar: 'calendar',
};

let receiver: PushReceiver | null = null;
let prepared = false;

/** What a platform without system notifications shows inside the app. Null on a phone. */
export interface PageTray {
  readonly newest: PushMessage | undefined;
  tap(message: PushMessage, action: PushAction): void;
  dismiss(message: PushMessage): void;
}
export const pageTray: PageTray | null = null;

const categoryOf = (buttons: PushButton[]): string => buttons.join('_');

async function prepare(): Promise<void> {
  if (prepared) return;
  if (IS_ANDROID) {
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: 'Reminders and news',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  for (const buttons of [['later'], ['later', 'calendar']] satisfies PushButton[][]) {
    const actions = buttons.map((button) => ({
      identifier: button,
      buttonTitle: BUTTON_LABELS[button],
      // Only Android runs a closed app's code to its end, and the calendar may need a prompt.
      options: { opensAppToForeground: !(IS_ANDROID && button === 'later') },
    }));
    await Notifications.setNotificationCategoryAsync(categoryOf(buttons), actions);
  }
  prepared = true;
}

/** `granted` is left unread: Android sets it even when notifications are switched off. */
function permissionOf(answer: Notifications.NotificationPermissionsStatus): Permission {
  if (answer.status === Notifications.PermissionStatus.GRANTED) return 'granted';
  return answer.canAskAgain && !answer.granted ? 'askable' : 'denied';
}

function messageIn({ content }: Notifications.NotificationRequest): PushMessage | undefined {
  // Android's task is handed the content with its data still unparsed.
  const data = content.data ?? JSON.parse((content as { dataString?: string }).dataString ?? '{}');
  const { message } = data as { message?: unknown };
  return typeof message === 'string'
    ? pushMessageSchema.safeParse(JSON.parse(message)).data
    : undefined;
}

async function pass(response: Notifications.NotificationResponse): Promise<void> {
  const message = messageIn(response.notification.request);
  const action = ACTIONS[response.actionIdentifier];
  if (message && action) await receiver?.respond(message, action);
}

async function passAndClear(response: Notifications.NotificationResponse): Promise<void> {
  await pass(response);
  Notifications.clearLastNotificationResponse();
}

export const push: PushChannel = {
  // Android's alarms are inexact without a permission that is meant for alarm clocks.
  lateByMs: IS_ANDROID ? 15 * MINUTE : 0,

  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),

  async register() {
    // Android shows no prompt before a channel exists.
    await prepare();
    const ios = { allowAlert: true, allowSound: true };
    return permissionOf(await Notifications.requestPermissionsAsync({ ios }));
  },

  onReceive(next) {
    receiver = next;
    Notifications.setNotificationHandler({
      async handleNotification({ request }) {
        const message = messageIn(request);
        const show = message !== undefined && receiver?.mayShow(message) === true;
        return {
          shouldShowBanner: show,
          shouldShowList: show,
          shouldPlaySound: show,
          shouldSetBadge: false,
        };
      },
    });
    const taps = Notifications.addNotificationResponseReceivedListener(
      (response) => void passAndClear(response),
    );
    const launchTap = Notifications.getLastNotificationResponse();
    if (launchTap) void passAndClear(launchTap);
    return () => {
      taps.remove();
      if (receiver === next) receiver = null;
    };
  },

  async schedule(message) {
    await prepare();
    const { id, title, body } = message.text;
    const type = Notifications.SchedulableTriggerInputTypes.DATE;
    const atOnce = message.at < Date.now() + SOONEST_DATE_MS;
    // Android would show it now and keep the earlier alarm too.
    if (atOnce) await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        // As text, so that neither platform converts its numbers and nulls.
        data: { message: JSON.stringify(message) },
        sound: true,
        categoryIdentifier: categoryOf(message.buttons),
      },
      trigger: atOnce ? { channelId: CHANNEL } : { type, date: message.at, channelId: CHANNEL },
    });
  },

  async list() {
    // In this order, one that fires between the two reads is seen twice instead of never.
    const waiting = await Notifications.getAllScheduledNotificationsAsync();
    const shown = await Notifications.getPresentedNotificationsAsync();
    return {
      waiting: waiting.flatMap((request) => messageIn(request) ?? []),
      shown: shown.flatMap(({ request }) => messageIn(request) ?? []),
    };
  },

  async withdraw(id) {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },

  async withdrawAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
};

/**
 * Lets Android handle "Remind me later" without opening the app. Call it from the entry file.
 * `start` settles once the signed-in student's engine, if there is one, is listening.
 */
export async function snoozeWhenClosed(start: () => Promise<unknown>): Promise<void> {
  if (!IS_ANDROID) return;
  TaskManager.defineTask<Notifications.NotificationTaskPayload>(TASK, async ({ data }) => {
    if (!data || !('actionIdentifier' in data) || data.actionIdentifier !== 'later') return;
    await start();
    await pass(data);
  });
  await Notifications.registerTaskAsync(TASK);
}
