import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from './src/components/common';
import { DialogProvider } from './src/components/modals';
import { FormatterProvider } from './src/hooks/useFormatter';
import { ServicesContext } from './src/hooks/useServices';
import { AppNavigator } from './src/navigation/AppNavigator';
import { CrashView } from './src/screens/LaunchScreen/CrashView';
import { LaunchScreen } from './src/screens/LaunchScreen/LaunchScreen';
import type { Services } from './src/services/Services';

export function App({ services }: { services: Services }): ReactNode {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <LaunchScreen>
            <ErrorBoundary
              FallbackComponent={CrashView}
              onError={error => services.crashReporter.recordError(error)}
            >
              <FormatterProvider>
                <DialogProvider>
                  <AppNavigator />
                </DialogProvider>
              </FormatterProvider>
            </ErrorBoundary>
          </LaunchScreen>
          <ToastHost />
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
