import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { LaunchGate } from './src/components/LaunchGate';
import { RecoveryBoundary } from './src/components/RecoveryBoundary';
import { ToastProvider } from './src/components/ToastProvider';
import { createQueryClient } from './src/hooks/queryClient';
import { MainTabs } from './src/navigation/MainTabs';
import type { AppParts } from './src/types/app.type';

export function App(parts: AppParts) {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StatusBar barStyle="dark-content" />
          <QueryClientProvider client={queryClient}>
            <RecoveryBoundary>
              <LaunchGate parts={parts}>
                <ToastProvider>
                  <MainTabs />
                </ToastProvider>
              </LaunchGate>
            </RecoveryBoundary>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
