/** `askable` is off too, but the system will still show its question. */
export type ReminderPermission = 'on' | 'askable' | 'off';

export interface Reminder {
  id: string;
  at: number;
  title: string;
  body: string;
}

/** Local notifications. Nothing here reaches a push service. */
export interface Reminders {
  permission(): Promise<ReminderPermission>;
  askPermission(): Promise<ReminderPermission>;
  /** Opens the system's page that has the switch which is off. */
  openSystemSettings(): Promise<void>;
  /** Defined where reminders may be late until the user allows exact alarms: on Android 14 and later. */
  openExactAlarmSettings?: () => Promise<unknown>;
  /** The ids of those that were set and have not shown yet. Android lists them even after it has dropped their alarms. */
  pending(): Promise<string[]>;
  set(reminder: Reminder): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Cancels them all, and takes away those that are showing. */
  clear(): Promise<void>;
  /** Also reports the tap that launched the app. Returns what ends the subscription. */
  onTap(listener: (id: string) => void): () => void;
}
