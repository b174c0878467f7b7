export interface Links {
  /** Hands a web address to the system. Rejects when nothing can open it. */
  open(url: string): Promise<void>;
}
