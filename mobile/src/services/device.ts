export interface Uptime {
  /** The time since the phone started, sleep included. Setting the phone's clock does not change it. */
  getUptimeMs(): number;
}

export interface Device extends Uptime {
  now(): number;
  newId(): string;
  /** False when the system launched the app for a background task. */
  isInForeground(): boolean;
  isOnMobileData(): Promise<boolean>;
  /** Each of these returns what ends the subscription. */
  onForeground(listener: (isInFront: boolean) => void): () => void;
  onConnection(listener: (isConnected: boolean) => void): () => void;
}
