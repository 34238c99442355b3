import type {ReactElement} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {DialogProvider} from './src/components/dialog/DialogProvider';
import {ErrorBoundary} from './src/components/layout/ErrorBoundary';
import {TapGuard} from './src/components/taps/TapGuard';
import {ClientContext} from './src/context/ClientContext';
import {CoveredProvider} from './src/context/CoveredContext';
import {LanguageProvider} from './src/context/LanguageContext';
import {ThemeProvider} from './src/context/ThemeContext';
import {TodayProvider} from './src/context/TodayContext';
import {AppNavigator} from './src/navigation';
import {client} from './src/services';

export default function App(): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ClientContext value={client}>
          <LanguageProvider>
            <ThemeProvider>
              <TodayProvider>
                <ErrorBoundary>
                  <TapGuard>
                    <CoveredProvider>
                      <DialogProvider>
                        <AppNavigator />
                      </DialogProvider>
                    </CoveredProvider>
                  </TapGuard>
                </ErrorBoundary>
              </TodayProvider>
            </ThemeProvider>
          </LanguageProvider>
        </ClientContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
