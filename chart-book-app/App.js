import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import CrashGuard from './src/components/common/CrashGuard.js';
import NoticeHost from './src/components/common/NoticeHost.js';
import { colors } from './src/constants/look.js';
import StartupGate from './src/screens/StartupGate.js';
import { createStores } from './src/stores/createStores.js';
import { Wiring } from './src/stores/hooks.js';
import { createTranslator } from './src/utils/translator.js';

export default function App({ services }) {
  const [wiring] = useState(() => ({ services, stores: createStores(services) }));
  const [translator] = useState(createTranslator);
  const [queries] = useState(() => new QueryClient());

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <I18nextProvider i18n={translator}>
          <QueryClientProvider client={queries}>
            <Wiring value={wiring}>
              <StatusBar style="light" />
              <CrashGuard>
                <StartupGate />
              </CrashGuard>
              <NoticeHost />
            </Wiring>
          </QueryClientProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});
