import { createApp } from '@cleatbook/mobile/src/features/app/create-app';
import type { ComponentType, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { emulateFontScale } from './font-scale';
import { mapProps } from './map-props';
import { PAGE_STYLE } from './page-style';
import { browserServices } from './services';
import { SystemSheetHost } from './SystemSheet';

/** Wider than a tablet held upright. */
const WIDE = 1100;

const NO_INSETS = { frame: { x: 0, y: 0, width: 0, height: 0 }, insets: { top: 0, left: 0, right: 0, bottom: 0 } };

/** The app measures its window, so on a desktop it gets a window of its own that is as wide as a phone. */
function PhoneColumn(): ReactNode {
  return (
    <iframe
      title="Cleatbook"
      src={location.href}
      style={{
        width: 402,
        height: '100%',
        maxHeight: 874,
        margin: 'auto',
        border: 0,
        borderRadius: 24,
        outline: '1px solid #2E2E2E',
      }}
    />
  );
}

function createPreview(): ComponentType {
  emulateFontScale();
  // A keyboard can scroll only what it can focus.
  mapProps(ScrollView, (props) => ({ ...props, tabIndex: 0 as const }));
  const Cleatbook = createApp(browserServices);
  return function Preview(): ReactNode {
    return (
      <SafeAreaProvider initialMetrics={NO_INSETS}>
        <Cleatbook />
        <SystemSheetHost />
      </SafeAreaProvider>
    );
  };
}

document.head.append(Object.assign(document.createElement('style'), { textContent: PAGE_STYLE }));

// A phone has no caret outside a text input. Chromium keeps one, and searches the page for its position on every frame.
addEventListener('focusin', ({ target }) => {
  if (target instanceof Element && !target.matches('input, textarea')) getSelection()?.removeAllRanges();
});

// Escape closes the top overlay, as Android's Back does.
addEventListener('keyup', ({ key }) => {
  if (key === 'Escape') [...document.querySelectorAll<HTMLElement>('[data-testid=backdrop]')].at(-1)?.click();
});

export const App = innerWidth > WIDE ? PhoneColumn : createPreview();
