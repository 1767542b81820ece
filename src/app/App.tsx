import { useState, type ReactNode } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastProvider } from '../shared/components/Toast';
import type { Device } from '../shared/device/device';
import { DeviceContext } from '../shared/device/DeviceContext';
import { FeaturesContext } from '../shared/feature/Slot';
import { matchLanguage } from '../shared/i18n/languages';
import { ErrorBoundary } from './ErrorBoundary';
import { features } from './features';
import { initializeI18n } from './i18n';
import { SessionProvider } from './SessionProvider';

export function App({ device }: { device: Device }): ReactNode {
  useState(() => initializeI18n(matchLanguage(device.getPreferredLanguages())));
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle="light-content" />
        <ErrorBoundary>
          <DeviceContext value={device}>
            <FeaturesContext value={features}>
              <ToastProvider>
                <SessionProvider />
              </ToastProvider>
            </FeaturesContext>
          </DeviceContext>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
