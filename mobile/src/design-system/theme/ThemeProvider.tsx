import { PALETTES, type ColorScheme, type Palette } from '@ekraah/core/tokens';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, use, useEffect, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { useSettings } from '../../services';

interface Theme extends Palette {
  colorScheme: ColorScheme;
}

const THEMES: Record<ColorScheme, Theme> = {
  dark: { ...PALETTES.dark, colorScheme: 'dark' },
  light: { ...PALETTES.light, colorScheme: 'light' },
};

const ThemeContext = createContext(THEMES.dark);

export function useTheme(): Theme {
  return use(ThemeContext);
}

export function ThemeProvider({ children }: PropsWithChildren) {
  const { theme: setting } = useSettings();
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const theme = THEMES[setting === 'system' ? systemScheme : setting];

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.page);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
