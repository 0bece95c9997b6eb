import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { lazy, Suspense, type ComponentType } from 'react';
import { Platform, StyleSheet, Text } from 'react-native';

// The imports are dynamic because the preview needs the DOM, and the iPhone's root native modules.
async function loadRoot(): Promise<ComponentType> {
  if (Platform.OS === 'web') return (await import('./preview/previewRoot')).loadPreviewRoot();
  return (await import('./iphone/iphoneRoot')).loadIphoneRoot();
}

const Root = lazy(async () => ({ default: await loadRoot() }));

function DevEntry() {
  return (
    <Suspense fallback={<Text style={styles.progress}>Building the app…</Text>}>
      <Root />
    </Suspense>
  );
}

const styles = StyleSheet.create({ progress: { margin: 'auto', color: '#808694' } });

registerRootComponent(DevEntry);
