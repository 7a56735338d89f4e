import { useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { colors } from '../../constants/theme';
import type { DeviceAdapters } from '../../device/types';
import { useAppSelector } from '../../hooks/storeHooks';
import { DeviceContext, useDevice } from '../../hooks/useDevice';
import { createI18n, findDeviceLanguage } from '../../i18n/createI18n';
import type { AppStore } from '../../store/createAppStore';

interface Props {
  adapters: DeviceAdapters;
  store: AppStore;
  children: ReactNode;
}

function LanguageProvider({ children }: Pick<Props, 'children'>): ReactElement {
  const { locale } = useDevice();
  const setting = useAppSelector(state => state.settings.language);
  const language = setting === 'system' ? findDeviceLanguage(locale.getLanguageTags()) : setting;
  const i18n = useMemo(() => createI18n(language), [language]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}

export function AppProviders({ adapters, store, children }: Props): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <DeviceContext value={adapters}>
            <StoreProvider store={store}>
              <LanguageProvider>{children}</LanguageProvider>
            </StoreProvider>
          </DeviceContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
