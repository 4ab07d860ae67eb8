import { createContext, useContext } from 'react';
import { themes, type Theme } from '../../../constants/theme';

export const ThemeContext = createContext<Theme>(themes.dark);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
