/** The entry point for development: the same app, with stand-ins handed in and a panel for them. */
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';

// Notifee throws on import in a browser, so each place loads only its own services.
const DevRoot: ComponentType =
  Platform.OS === 'web'
    ? require('./browser/Preview').Preview
    : require('./phone/DevBuild').DevBuild;

registerRootComponent(DevRoot);
