export interface Links {
  /** Hands a web address to the system. Rejects when nothing can open it. */
  open(url: string): Promise<void>;
  /** Searches for `location` in the phone's maps app. Rejects when there is none. */
  openMap(location: string): Promise<void>;
}
