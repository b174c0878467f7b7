import { type LayoutChangeEvent, Platform, useWindowDimensions } from 'react-native';
import { create } from 'zustand';

interface Size {
  width: number;
  height: number;
}

const useRootSize = create<Partial<Size>>(() => ({}));

/**
 * The `onLayout` of the root view. On iOS, React Native observes only a window that existed when it started, so after a
 * background launch `useWindowDimensions` misses the resizing of an iPad's window.
 */
export function storeRootSize({ nativeEvent: { layout } }: LayoutChangeEvent): void {
  if (Platform.OS === 'ios') useRootSize.setState({ width: layout.width, height: layout.height });
}

export function useWindowSize(): Size & { fontScale: number } {
  const dimensions = useWindowDimensions();
  // The root view measures 0 until it is in a window.
  const width = useRootSize((root) => root.width || dimensions.width);
  const height = useRootSize((root) => root.height || dimensions.height);
  return { width, height, fontScale: dimensions.fontScale };
}
