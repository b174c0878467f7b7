import Undo from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { blockDoubleTap } from '@/components/overlay/touch-blocker';
import { Key } from '@/components/scoreboard/key';
import { goBack } from '@/features/app/navigation';

interface Props {
  /** The middle of the header. */
  children: ReactNode;
  undoLabel?: string;
  onUndo: (() => void) | undefined;
}

export function ScoreboardHeader({ children, undoLabel = 'Undo last result', onUndo }: Props): ReactNode {
  const runOnce = (action: (() => void) | undefined): void => {
    blockDoubleTap();
    action?.();
  };
  return (
    <>
      <Key icon={X} accessibilityLabel="Close" onPress={() => runOnce(goBack)} />
      {children}
      <Key icon={Undo} accessibilityLabel={undoLabel} disabled={!onUndo} onPress={() => runOnce(onUndo)} />
    </>
  );
}
