import type { ReactNode } from 'react';

export function AccessNotices(): ReactNode {
  return null;
}
