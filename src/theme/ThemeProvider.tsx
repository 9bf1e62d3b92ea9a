import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useColorScheme } from 'react-native';

import { ReduceMotionProvider } from './motion';
import { themes, type ColorScheme, type Theme } from './themes';

export type Appearance = 'system' | ColorScheme;

const ThemeContext = createContext(themes.light);

interface ThemeProviderProps {
  appearance: Appearance;
  children: ReactNode;
}

export function ThemeProvider({
  appearance,
  children,
}: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  return (
    <ThemeContext value={themes[scheme]}>
      <ReduceMotionProvider>{children}</ReduceMotionProvider>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
