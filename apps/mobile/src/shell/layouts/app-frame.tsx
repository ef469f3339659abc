import { DarkTheme, DefaultTheme, SplashScreen, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { holdPortrait, matchSystemParts } from '@/platform/appearance';
import { reportError } from '@/platform/report-error';
import { ThemeScope, themes, ToastHost, useAppFonts, useThemeChoice } from '@/ui';

/** Fonts, theme and toasts. The splash screen stays until there is something to show. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement | null {
  const fontsReady = useAppFonts();
  const { choice, scheme } = useThemeChoice();
  const { ground } = themes[scheme].colors;
  const ready = fontsReady && Boolean(children);

  const navigationTheme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: ground } };
  }, [scheme, ground]);

  useEffect(() => void matchSystemParts(choice, ground).catch(reportError), [choice, ground]);
  // A tablet in split view refuses the lock, and the screens fit there too.
  useEffect(() => void holdPortrait().catch(() => undefined), []);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <ThemeScope scheme={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
      <ToastHost />
    </ThemeScope>
  );
}
