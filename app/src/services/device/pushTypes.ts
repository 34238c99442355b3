/** How news of the Inbox reaches a person who is not looking at it. */
export interface PushChannel {
  /** Asks for permission. Resolves to this phone's address on the channel, or to null when it was refused. */
  register: () => Promise<string | null>;
  /** Calls back when a notification is tapped, the one that started the app included. Returns the way to stop. */
  onMessage: (callback: (noticeId: string) => void) => () => void;
}

/** A lock screen shows it, so it holds no householder's text. */
export interface Notice {
  id: string;
  title: string;
  body: string;
}

export const REMINDER_PREFIX = 'reminder/';

/** Its id begins with `REMINDER_PREFIX`. */
export interface TimedNotice extends Notice {
  /** In milliseconds. */
  at: number;
}

/** The phone raises its own notifications from what it has synced, so no vendor learns of them. */
export interface LocalPushChannel extends PushChannel {
  isAllowed: () => Promise<boolean>;
  /** `category` is the name under which Android's settings list these notifications. */
  raise: (notice: Notice, category: string) => Promise<void>;
  /** Leaves reminders alone. */
  withdrawAllBut: (ids: string[]) => Promise<void>;
  /** Makes these the only reminders, set or shown. The system raises them, with the app closed too. */
  setReminders: (reminders: TimedNotice[], category: string) => Promise<void>;
  openSettings: () => Promise<void>;
}
