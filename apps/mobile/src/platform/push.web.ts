import { MINUTE } from '@lectern/domain';
import {
  type PushChannel,
  type PushMessage,
  pushMessageSchema,
  type PushReceiver,
} from '@lectern/offline/reminders';
import { compareStructural, observable, runInAction } from 'mobx';
import type * as Native from './push';
import { settings } from './settings';

// A closed page shows nothing, so its messages wait in storage until it is opened again.
const KEY = 'page-notifications';

const newest = observable.box<PushMessage | undefined>(undefined, {
  deep: false,
  equals: compareStructural,
});
let receiver: PushReceiver | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;
let held: PushMessage[] | undefined;

function messages(): PushMessage[] {
  held ??= pushMessageSchema.array().safeParse(JSON.parse(settings.get(KEY) ?? '[]')).data ?? [];
  return held;
}

const without = (id: string): PushMessage[] => messages().filter(({ text }) => text.id !== id);

function hold(next: PushMessage[]): void {
  held = next.sort((a, b) => a.at - b.at);
  refresh();
  settings.set(KEY, JSON.stringify(held));
}

function refresh(): void {
  const now = Date.now();
  const showing = messages().findLast((message) => message.at <= now && receiver?.mayShow(message));
  runInAction(() => newest.set(showing));
  clearTimeout(timer);
  if (!receiver) return;
  // At least every minute, since quiet hours begin and end, and a sleeping computer stops timers.
  const next = messages().find(({ at }) => at > now)?.at ?? Infinity;
  timer = setTimeout(refresh, Math.min(next - now, MINUTE));
}

export const pageTray: typeof Native.pageTray = {
  get newest() {
    return newest.get();
  },
  tap: (message, action) => void receiver?.respond(message, action),
  // Days away leave one reminder each, all alike. They go together.
  dismiss({ at, text }) {
    const alike = (other: PushMessage): boolean =>
      other.at <= at && other.text.title === text.title && other.text.body === text.body;
    hold(messages().filter((other) => !alike(other)));
  },
};

/** Shows notifications inside the page, which needs no permission. */
export const push: PushChannel = {
  lateByMs: 0,
  permission: async () => 'granted',
  register: async () => 'granted',
  onReceive(next) {
    receiver = next;
    refresh();
    return () => {
      if (receiver === next) receiver = null;
      refresh();
    };
  },
  schedule: async (message) => hold([...without(message.text.id), message]),
  async list() {
    refresh();
    const now = Date.now();
    return {
      waiting: messages().filter(({ at }) => at > now),
      shown: messages().filter(({ at }) => at <= now),
    };
  },
  withdraw: async (id) => hold(without(id)),
  withdrawAll: async () => hold([]),
};

export const snoozeWhenClosed: typeof Native.snoozeWhenClosed = async () => undefined;
