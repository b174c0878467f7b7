/** Durations in milliseconds. */
export const duration = {
  /** Feedback on press-in. */
  press: 80,
  /** A change of content, or of a control's state. */
  change: 220,
} as const;
