import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './src/components/common/ErrorBoundary';
import { LanguageProvider } from './src/context/LanguageContext';
import { NoticeProvider } from './src/context/NoticeContext';
import { ServicesProvider } from './src/context/ServicesContext';
import { ThemeProvider } from './src/context/ThemeContext';
import { NavigationProvider } from './src/navigation/NavigationProvider';
import RootNavigator from './src/navigation/RootNavigator';
import { StoreProvider } from './src/store/StoreProvider';

const App = ({ services }) => (
  <GestureHandlerRootView>
    <SafeAreaProvider>
      <KeyboardProvider>
        <ServicesProvider services={services}>
          <StoreProvider services={services}>
            <LanguageProvider>
              <ThemeProvider>
                <ErrorBoundary>
                  <NoticeProvider>
                    <NavigationProvider>
                      <RootNavigator />
                    </NavigationProvider>
                  </NoticeProvider>
                </ErrorBoundary>
              </ThemeProvider>
            </LanguageProvider>
          </StoreProvider>
        </ServicesProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

export default App;
