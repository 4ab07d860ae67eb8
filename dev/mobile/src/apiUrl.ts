import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The API runs on the host that serves the bundle. Browser tests store their own server's URL. */
export function getApiUrl(): string {
  const port = process.env.EXPO_PUBLIC_API_PORT ?? '4000';
  if (Platform.OS === 'web')
    return localStorage.getItem('tarelka.dev.apiUrl') ?? `http://${location.hostname}:${port}`;
  return `http://${Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost'}:${port}`;
}
