/** The phone's own face, fingerprint or passcode check. */
export interface Lock {
  isSetUp(): Promise<boolean>;
  verify(): Promise<boolean>;
  /** The member whose sign-in has the lock on. It is stored beside the token, which outlives an iOS reinstall. */
  readLockedMemberId(): string | undefined;
  writeLockedMemberId(memberId: string | undefined): Promise<void>;
  /** Hides the app's content in the app switcher. Returns a function that shows it again. */
  hideInAppSwitcher(): () => void;
}
