/** The phone's own face, fingerprint or passcode check. */
export interface Lock {
  isSetUp(): Promise<boolean>;
  verify(): Promise<boolean>;
}
