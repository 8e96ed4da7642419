import {QueryClientProvider, useQuery} from '@tanstack/react-query';
import type {i18n as I18n} from 'i18next';
import {useState, type ReactElement} from 'react';
import {I18nextProvider, useTranslation} from 'react-i18next';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {FailureScreen} from './components/FailureScreen';
import {RenderErrorBoundary} from './components/RenderErrorBoundary';
import {Toast} from './components/Toast';
import {ServicesContext, type AppServices} from './context/ServicesContext';
import {ToastProvider} from './context/ToastContext';
import {createAppStore} from './features/store';
import {createQueryClient} from './hooks/queryClient';
import {createI18n} from './i18n/createI18n';
import {describeError} from './i18n/describeError';
import {RootNavigator} from './navigation/RootNavigator';
import type {PlatformAdapters} from './platform/adapters';
import {deleteLeftoverFiles} from './services/files/deleteLeftoverFiles';
import {openServices} from './services/openServices';
import {colors} from './theme/colors';

interface AppProps {
  adapters: PlatformAdapters;
}

async function startApp(
  adapters: PlatformAdapters,
  i18n: I18n,
): Promise<AppServices> {
  const services = await openServices(adapters);
  const {store, saveSettings} = await createAppStore(services.repository);

  const deviceLanguage = adapters.getDeviceLanguage();

  function applyLanguage(): void {
    const language = store.getState().settings.language ?? deviceLanguage;
    if (language !== i18n.language) {
      i18n.changeLanguage(language);
    }
  }
  applyLanguage();
  store.subscribe(applyLanguage);

  return {...services, store, saveSettings};
}

function startCleanup(services: AppServices): void {
  // Leftover files only take space, and the next launch tries again.
  deleteLeftoverFiles(services).catch(() => {});
}

interface StartupProps extends AppProps {
  /** The instance itself: useTranslation returns a copy whose language is fixed. */
  i18n: I18n;
}

function Startup({adapters, i18n}: StartupProps): ReactElement | null {
  const {t} = useTranslation();
  const {
    data: services,
    error,
    refetch,
  } = useQuery({
    queryKey: ['startup'],
    queryFn: () => startApp(adapters, i18n),
    structuralSharing: false,
  });

  if (error) {
    const {message, cause} = describeError(error, t);
    return (
      <FailureScreen
        title={t('errors.startupTitle')}
        message={`${message}. ${t('errors.dataUnchanged')}`}
        cause={cause}
        actionLabel={t('common.retry')}
        onAction={refetch}
      />
    );
  }
  if (!services) {
    // The background continues the launch screen's for these milliseconds.
    return null;
  }
  return (
    <ServicesContext value={services}>
      <StoreProvider store={services.store}>
        <ToastProvider>
          <RenderErrorBoundary>
            <RootNavigator onReady={() => startCleanup(services)} />
            <Toast />
          </RenderErrorBoundary>
        </ToastProvider>
      </StoreProvider>
    </ServicesContext>
  );
}

export function App({adapters}: AppProps): ReactElement {
  const [i18n] = useState(() => createI18n(adapters.getDeviceLanguage()));
  const [queryClient] = useState(createQueryClient);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <QueryClientProvider client={queryClient}>
              <Startup adapters={adapters} i18n={i18n} />
            </QueryClientProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: colors.background},
});
