/** `tick` counts down, `start` says go, and `end` says stop. */
export type Beep = 'tick' | 'start' | 'end';

export interface Beeper {
  /** Mixes with another app's music, and never throws. */
  play(beep: Beep): void;
}
