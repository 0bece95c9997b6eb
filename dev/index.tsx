import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { lazy, Suspense, type ComponentType } from 'react';
import { Platform } from 'react-native';

// The imports are dynamic because the preview needs the DOM, and the iPhone's root native modules.
async function loadRoot(): Promise<ComponentType> {
  if (Platform.OS === 'web') return (await import('./preview/previewRoot')).loadPreviewRoot();
  return (await import('./iphone/iphoneRoot')).loadIphoneRoot();
}

const Root = lazy(async () => ({ default: await loadRoot() }));

function DevEntry() {
  return (
    <Suspense>
      <Root />
    </Suspense>
  );
}

registerRootComponent(DevEntry);
