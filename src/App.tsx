import { useEffect, useLayoutEffect, useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { AppErrorBoundary } from './components/recovery/AppErrorBoundary';
import { ToastHost } from './components/ui/ToastHost';
import { AppContext } from './hooks/useAppContext';
import { createI18n } from './i18n/createI18n';
import { RootNavigator } from './navigation/RootNavigator';
import { createStores } from './stores/createStores';
import { darkThemes, lightThemes } from './theme/libraryThemes';
import { useIsDark } from './theme/useColors';
import type { Services } from './types/services.types';

export function App({ services }: { services: Services }): ReactElement {
  const [context] = useState(() => ({ services, stores: createStores(services) }));
  useEffect(() => context.stores.start(), [context]);

  const chosenLanguage = useStore(context.stores.notebook, (state) => state.settings.language);
  const language = chosenLanguage ?? services.locale.getLanguage();
  const [i18n] = useState(() => createI18n(language));
  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [i18n, language]);

  const isDark = useIsDark();
  const themes = isDark ? darkThemes : lightThemes;

  return (
    <AppContext value={context}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView style={styles.root}>
          <View className="flex-1 bg-page" style={themes.variables}>
            <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
            <SafeAreaProvider>
              <KeyboardProvider>
                <PaperProvider theme={themes.paper}>
                  <AppErrorBoundary>
                    <RootNavigator theme={themes.navigation} />
                  </AppErrorBoundary>
                </PaperProvider>
                <ToastHost />
              </KeyboardProvider>
            </SafeAreaProvider>
          </View>
        </GestureHandlerRootView>
      </I18nextProvider>
    </AppContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
