import type { ReactNode } from 'react';

export function GameVideos(_props: { athleteId: string; gameId: string }): ReactNode {
  return null;
}
