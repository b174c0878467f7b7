import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';

// Each side imports modules that throw on the other, so only one of them is loaded.
const { App } = (Platform.OS === 'web' ? require('./browser/preview') : require('./phone')) as { App: ComponentType };

registerRootComponent(App);
