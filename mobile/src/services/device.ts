export interface Device {
  now(): number;
  newId(): string;
  /** Each of these returns what ends the subscription. */
  onForeground(listener: (isInFront: boolean) => void): () => void;
  onConnection(listener: (isConnected: boolean) => void): () => void;
}
