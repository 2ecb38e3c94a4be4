import { useColorScheme } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';
import { ThemeProvider as StyledThemeProvider } from 'styled-components/native';
import Icon from '../icons/Icon';
import { darkTheme, lightTheme } from '../utils/theme';
import KeyboardRoom from './KeyboardRoom';
import { ToastProvider } from './Toast';

const forPaper = (base, { colors }) => ({
  ...base,
  colors: {
    ...base.colors,
    primary: colors.primary,
    onPrimary: colors.onPrimary,
    error: colors.danger,
    background: colors.surface,
    surface: colors.surface,
    surfaceVariant: colors.mutedSoft,
    onSurface: colors.text,
    onSurfaceVariant: colors.muted,
    outline: colors.outline,
    outlineVariant: colors.line,
    inverseSurface: colors.inverse,
    inverseOnSurface: colors.onInverse,
    inversePrimary: colors.inverseAction,
  },
});

const light = { styled: lightTheme, paper: forPaper(MD3LightTheme, lightTheme) };
const dark = { styled: darkTheme, paper: forPaper(MD3DarkTheme, darkTheme) };
// Paper's `icon` props take an SVG path too, so no icon font is shipped.
const paperSettings = { icon: ({ name, size, color }) => <Icon path={name} size={size} color={color} /> };

export default function ThemeProvider({ children }) {
  const themes = useColorScheme() === 'dark' ? dark : light;
  return (
    <StyledThemeProvider theme={themes.styled}>
      <PaperProvider theme={themes.paper} settings={paperSettings}>
        <KeyboardRoom>
          <ToastProvider>{children}</ToastProvider>
        </KeyboardRoom>
      </PaperProvider>
    </StyledThemeProvider>
  );
}
