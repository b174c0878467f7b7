import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

/** Longer than the double-tap interval of iOS and Android. */
const BLOCK_DURATION_MS = 400;

const useBlocker = create(() => ({ isBlocking: false }));

/** Swallows the second tap of a double tap. Call it when a tap removes what was tapped. */
export function blockDoubleTap(): void {
  useBlocker.setState({ isBlocking: true });
}

export function TouchBlocker(): ReactNode {
  const state = useBlocker();
  useEffect(() => {
    if (!state.isBlocking) return undefined;
    const timer = setTimeout(() => useBlocker.setState({ isBlocking: false }), BLOCK_DURATION_MS);
    return () => clearTimeout(timer);
  }, [state]);
  if (!state.isBlocking) return null;
  return <View testID="touch-blocker" onStartShouldSetResponder={() => true} style={StyleSheet.absoluteFill} />;
}
