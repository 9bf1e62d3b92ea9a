import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { ErrorBoundary, ToastHost } from '@/components';
import { RootNavigator } from '@/navigation/RootNavigator';
import { AppProviders } from '@/providers/AppProviders';
import { BackgroundTasks } from '@/providers/BackgroundTasks';
import type { AppDependencies } from '@/providers/dependencies';
import { type AppRuntime, startAppRuntime } from '@/providers/startAppRuntime';

function useAppRuntime({
  services,
  device,
  clock,
}: AppDependencies): AppRuntime | null {
  const [runtime, setRuntime] = useState<AppRuntime | null>(null);

  useEffect(() => {
    const startup = startAppRuntime({ services, device, clock });
    void startup.then(setRuntime);
    return () => void startup.then(({ stop }) => stop());
  }, [services, device, clock]);

  return runtime;
}

export function App(dependencies: AppDependencies): ReactElement {
  const runtime = useAppRuntime(dependencies);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {runtime && (
          <AppProviders runtime={runtime}>
            <ErrorBoundary>
              <RootNavigator />
              <BackgroundTasks />
            </ErrorBoundary>
            <ToastHost />
          </AppProviders>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
