import { ErrorBoundary } from '@sentry/react-native';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { ConfirmHost } from './components/layout/ConfirmHost';
import { Preferences } from './components/layout/Preferences';
import { ToastHost } from './components/layout/ToastHost';
import { AdaptersContext } from './hooks/common/useAdapters';
import { RootNavigator } from './navigation/RootNavigator';
import { createAppStore } from './redux/store';
import { Crashed } from './screens/auth/Crashed';

export function App({ adapters }) {
  const [{ store, persistor }] = useState(createAppStore);
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <AdaptersContext value={adapters}>
        <StoreProvider store={store}>
          <PersistGate persistor={persistor}>
            <SafeAreaProvider>
              <Preferences>
                <ErrorBoundary fallback={Crashed}>
                  <ConfirmHost>
                    <RootNavigator />
                  </ConfirmHost>
                </ErrorBoundary>
                <ToastHost />
              </Preferences>
            </SafeAreaProvider>
          </PersistGate>
        </StoreProvider>
      </AdaptersContext>
    </GestureHandlerRootView>
  );
}
