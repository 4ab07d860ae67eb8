import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { useLocales } from 'expo-localization';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { i18n } from '../../../i18n';
import { useNetworkStore } from '../../../stores/platform/api/networkStore';
import { refreshClock, startClock } from '../../../stores/platform/common/clockStore';
import { usePreferencesStore } from '../../../stores/platform/common/preferencesStore';
import { getServices } from '../../../stores/platform/common/servicesStore';
import { restoreSession } from '../../../stores/platform/sessions/sessionActions';
import { useSessionStore } from '../../../stores/platform/sessions/sessionStore';
import { useForegroundEffect } from '../../platform/common/useForegroundEffect';

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...Ionicons.font,
};

function useLanguagePreference(): void {
  const deviceLanguage = useLocales()[0].languageCode === 'ru' ? 'ru' : 'en';
  const language = usePreferencesStore((state) => state.language) ?? deviceLanguage;
  useEffect(() => {
    void i18n.changeLanguage(language);
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);
}

/** Loads fonts, preferences and the stored session. Returns true once screens can render. */
export function useAppStartup(): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [arePreferencesLoaded, setArePreferencesLoaded] = useState(false);
  const isSessionStarting = useSessionStore((state) => state.status === 'starting');
  const isReady =
    (areFontsLoaded || fontError !== null) && arePreferencesLoaded && !isSessionStarting;

  useLanguagePreference();
  useForegroundEffect(refreshClock);
  useEffect(() => startClock(), []);
  useEffect(
    () =>
      getServices().network.subscribeToConnectivity((isConnected) =>
        useNetworkStore.setState({ isConnected }),
      ),
    [],
  );
  useEffect(() => {
    void Promise.resolve(usePreferencesStore.persist.rehydrate()).then(() =>
      setArePreferencesLoaded(true),
    );
    if (!useSessionStore.getState().session) void restoreSession();
  }, []);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return isReady;
}
