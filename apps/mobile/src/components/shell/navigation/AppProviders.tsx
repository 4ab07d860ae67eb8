import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { themes } from '../../../constants/theme';
import { ThemeContext } from '../../../hooks/platform/common/useTheme';
import { useAppStartup } from '../../../hooks/shell/startup/useAppStartup';
import { queryClient } from '../../../stores/platform/api/queryClient';
import { usePreferencesStore } from '../../../stores/platform/common/preferencesStore';
import { DialogHost } from '../../ui/DialogHost';

const NAVIGATION_THEMES = {
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: themes.dark.colors.page } },
  light: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: themes.light.colors.page },
  },
};

export function AppProviders({ children }: { children: ReactNode }): ReactElement {
  const isReady = useAppStartup();
  const systemThemeName = useColorScheme() === 'light' ? 'light' : 'dark';
  const preference = usePreferencesStore((state) => state.theme);
  const theme = themes[preference === 'system' ? systemThemeName : preference];
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.page }}>
      <ThemeContext value={theme}>
        <ThemeProvider value={NAVIGATION_THEMES[theme.name]}>
          <QueryClientProvider client={queryClient}>
            <StatusBar style={theme.name === 'dark' ? 'light' : 'dark'} />
            {isReady && children}
            <DialogHost />
          </QueryClientProvider>
        </ThemeProvider>
      </ThemeContext>
    </GestureHandlerRootView>
  );
}
