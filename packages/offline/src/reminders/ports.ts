import { noticeTextSchema, type StudySession } from '@lectern/domain/reminders';
import { z } from 'zod';

/** `askable` means that the system would show its own prompt. */
export type Permission = 'granted' | 'askable' | 'denied';

const buttonSchema = z.enum(['later', 'calendar']);
export type PushButton = z.infer<typeof buttonSchema>;
export type PushAction = PushButton | 'open';

/** A notification holds all that is needed to act on it. It may outlive an update of the app. */
export const pushMessageSchema = z.object({
  text: noticeTextSchema,
  /** When it shows, by the phone's own clock. */
  at: z.number(),
  /** The storage key of the student that it is for. */
  owner: z.string(),
  buttons: z.array(buttonSchema),
});
export type PushMessage = z.infer<typeof pushMessageSchema>;

export interface PushReceiver {
  /** Asked when a notification arrives while the app is open. */
  mayShow(message: PushMessage): boolean;
  /** May be told of one tap several times. Settles when all is stored, and never rejects. */
  respond(message: PushMessage, action: PushAction): Promise<void>;
}

/** The phone's notifications. A message is known by `text.id`. */
export interface PushChannel {
  /** How late the system may show a notification. */
  readonly lateByMs: number;
  permission(): Promise<Permission>;
  /** Asks the student for permission. */
  register(): Promise<Permission>;
  /** Also passes on the tap that launched the app. Returns the function that ends it. */
  onReceive(receiver: PushReceiver): () => void;
  /** Replaces a waiting message of the same id. One whose time has come shows at once. */
  schedule(message: PushMessage): Promise<void>;
  /** What the system holds, whichever run of the app scheduled it. */
  list(): Promise<{ waiting: PushMessage[]; shown: PushMessage[] }>;
  /** Removes a message, waiting or shown. */
  withdraw(id: string): Promise<void>;
  withdrawAll(): Promise<void>;
}

export interface CalendarEvent extends StudySession {
  /** The same for the same class and hour. */
  id: string;
  title: string;
}

export interface DeviceCalendar {
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** `offered` means that the student was handed a file, which they may not have used. */
  add(event: CalendarEvent): Promise<'added' | 'offered'>;
}

export interface ReminderPorts {
  push: PushChannel;
  calendar: DeviceCalendar;
}
