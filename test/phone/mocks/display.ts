const HEIGHT = 874;
/** Tall enough that a list of ordinary length renders every row without scrolling. */
const LIST_LAYOUT = { x: 0, y: 0, width: 402, height: 3000 };

jest.doMock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.doMock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));

jest.doMock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => LIST_LAYOUT,
  measureFirstChildLayout: () => LIST_LAYOUT,
  measureItemLayout: () => ({ ...LIST_LAYOUT, height: 100 }),
}));

export function setDisplay({ fontScale, width }: { fontScale?: number; width?: number }) {
  const { Dimensions } = require('react-native');
  const current = Dimensions.get('window');
  const size = { width: width ?? current.width, height: HEIGHT, scale: 3, fontScale: fontScale ?? current.fontScale };
  Dimensions.set({ window: size, screen: size });
}

// The preset's font scale is 2.
setDisplay({ fontScale: 1, width: 402 });
