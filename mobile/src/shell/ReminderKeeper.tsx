import type { ReactNode } from 'react';

export function ReminderKeeper(): ReactNode {
  return null;
}
