import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { Toasts } from '@/components/Toasts';
import { Navigation } from '@/navigation/Navigation';
import { store } from '@/store';
import { started } from '@/store/startUp';
import { PaletteProvider } from '@/theme/usePalette';

export function App() {
  const [ready, setReady] = useState(false);
  useEffect(() => void started.then(() => setReady(true)), []);
  return (
    <Provider store={store}>
      <SafeAreaProvider>
        <StatusBar style="light" />
        {ready && (
          <PaletteProvider>
            <Navigation />
            <Toasts />
          </PaletteProvider>
        )}
      </SafeAreaProvider>
    </Provider>
  );
}
