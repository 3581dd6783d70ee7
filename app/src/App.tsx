import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { Toasts } from '@/components/Toasts';
import { FaultBoundary } from '@/shell/FaultBoundary';
import { LanguageFrame } from '@/shell/LanguageFrame';
import { Navigation } from '@/shell/Navigation';
import { ServicesContext } from '@/store/services';
import { PaletteProvider } from '@/theme/usePalette';
import type { StartedApp } from './startApp';

export function App({ starting }: { starting: Promise<StartedApp> }) {
  const [app, setApp] = useState<StartedApp>();
  useEffect(() => void starting.then(setApp), [starting]);
  return (
    <SafeAreaProvider>
      <StatusBar style="light" />
      {app && (
        <Provider store={app.store}>
          <ServicesContext value={app.services}>
            <PaletteProvider>
              <LanguageFrame>
                <FaultBoundary>
                  <Navigation />
                </FaultBoundary>
                <Toasts />
              </LanguageFrame>
            </PaletteProvider>
          </ServicesContext>
        </Provider>
      )}
    </SafeAreaProvider>
  );
}
