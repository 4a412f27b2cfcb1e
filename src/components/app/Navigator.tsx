import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { palettes } from '@/constants/theme';
import { useScheme } from '@/hooks/useTheme';

export function Navigator({ walletOpen }: { walletOpen: boolean }): ReactNode {
  const scheme = useScheme();
  const theme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: palettes[scheme].page } };
  }, [scheme]);
  return (
    <ThemeProvider value={theme}>
      <PlainStack>
        <Stack.Protected guard={walletOpen}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="card" />
          <Stack.Screen name="settings" />
          <Stack.Screen name="upgrade" />
        </Stack.Protected>
        <Stack.Protected guard={!walletOpen}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
      </PlainStack>
    </ThemeProvider>
  );
}

/** A stack whose screens draw their own headers. */
export function PlainStack({ children }: { children?: ReactNode }): ReactNode {
  return <Stack screenOptions={{ headerShown: false }}>{children}</Stack>;
}
