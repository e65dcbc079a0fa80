import './global.css';

import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { EmptyState } from './components/empty-state';
import { ErrorBoundary } from './components/error-boundary';
import { fonts } from './components/fonts';
import { Screen } from './components/screen';
import { ApplicationContext } from './hooks/use-application';
import { i18n } from './locales/i18n';
import { RootStack } from './navigation/root-stack';
import type { Launcher } from './stores/launcher';
import { colors } from './theme';

function StartupError({ onRetry }: { onRetry(): void }): ReactElement {
  return (
    <Screen hasBottomInset>
      <EmptyState
        icon="hard-drive"
        title={i18n.t('startupError.title')}
        message={i18n.t('startupError.message')}
        action={{ label: i18n.t('retry'), onPress: onRetry }}
      />
    </Screen>
  );
}

export function App({ launcher }: { launcher: Launcher }): ReactElement {
  const launch = useStore(launcher);
  const [areFontsLoaded, fontError] = useFonts(fonts);
  const isReady = launch.status !== 'opening' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="light" />
        {isReady && launch.status === 'failed' && (
          <StartupError onRetry={() => launcher.restart()} />
        )}
        {isReady && launch.status === 'open' && (
          <ApplicationContext value={launch.application}>
            <QueryClientProvider client={launch.application.queryClient}>
              <ErrorBoundary>
                <RootStack />
              </ErrorBoundary>
            </QueryClientProvider>
          </ApplicationContext>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
