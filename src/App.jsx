/** The root component. An entry point hands it the outside services. */
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { setApiUrl } from '@/api/client';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { ToastHost } from '@/components/ui';
import { QueryProvider } from '@/context/QueryProvider';
import { ServicesContext } from '@/context/ServicesContext';
import { createStyles, ThemeProvider } from '@/context/ThemeContext';
import { useLanguagePreference } from '@/hooks/useLanguagePreference';
import { useSessionPersistence } from '@/hooks/useSessionPersistence';
import { recordPendingLinks } from '@/navigation/pendingLink';
import { RootNavigator } from '@/navigation/RootNavigator';
import { useAuthStore } from '@/stores/authStore';

const FONT_ASSETS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Poppins_600SemiBold,
  Poppins_700Bold,
  ...Ionicons.font,
};

SplashScreen.preventAutoHideAsync();

function AppContent() {
  const styles = useStyles();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isSessionRestored = useSessionPersistence();
  const isLanguageLoaded = useLanguagePreference();
  const userId = useAuthStore((state) => state.userId);
  const isReady = (areFontsLoaded || Boolean(fontError)) && isSessionRestored && isLanguageLoaded;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <View style={styles.root}>
      <ErrorBoundary>
        <QueryProvider key={userId} userId={userId}>
          <RootNavigator />
        </QueryProvider>
      </ErrorBoundary>
    </View>
  );
}

/** @param {{ services: import('@/context/ServicesContext').Services }} props */
export function App({ services }) {
  useEffect(() => setApiUrl(services.apiUrl), [services.apiUrl]);
  useEffect(() => recordPendingLinks(), []);

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <ThemeProvider>
            <StatusBar style="auto" />
            <AppContent />
            <ToastHost />
          </ThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

const useStyles = createStyles((colors) => ({
  // Visible while an account's cache is read from disk.
  root: { flex: 1, backgroundColor: colors.background },
}));
