import type { ReactNode } from 'react';

export function GoalCelebration(): ReactNode {
  return null;
}
