import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import type { ComponentType } from 'react';

// Each side imports modules that throw on the other, so only one of them is loaded.
const { App } = (process.env.EXPO_OS === 'web' ? require('./browser/preview') : require('./phone')) as {
  App: ComponentType;
};

registerRootComponent(App);
