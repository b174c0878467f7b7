export interface Device {
  now(): number;
  newId(): string;
  /** False when the system launched the app for a background task. */
  isInForeground(): boolean;
  isOnMobileData(): Promise<boolean>;
  /** Each of these returns what ends the subscription. */
  onForeground(listener: (isInFront: boolean) => void): () => void;
  onConnection(listener: (isConnected: boolean) => void): () => void;
}
