/** One periodic task that the system runs, when it chooses, while the app is not in the foreground. */
export interface BackgroundTask {
  /** Must be called while the entry point is evaluated: a background launch mounts no component. */
  define(run: () => Promise<void>): void;
  register(): Promise<void>;
  unregister(): Promise<void>;
}
