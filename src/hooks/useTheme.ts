import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { COLUMN_WIDTH, palettes, type Palette } from '@/constants/theme';
import { pageTextScale } from '@/device/textScale';

export function useScheme(): keyof typeof palettes {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useColors(): Palette {
  return palettes[useScheme()];
}

/** A style sheet that follows the system's light or dark mode, as a hook. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (colors: Palette) => T): () => T {
  const sheets: Partial<Record<keyof typeof palettes, T>> = {};
  return function useStyles() {
    const scheme = useScheme();
    return (sheets[scheme] ??= StyleSheet.create(build(palettes[scheme])));
  };
}

function useTextScale(): number {
  return useWindowDimensions().fontScale * pageTextScale;
}

/** The user's text is so large that things laid side by side have to go under each other. */
export function useLargeText(): boolean {
  return useTextScale() > 1.35;
}

/** A tab's figures can stay in its header. Otherwise they scroll away, to leave its list some room. */
export function useRoomyHeader(): boolean {
  return useWindowDimensions().height / useTextScale() >= 640;
}

/** The width of the app, which on a wide window is not the window's. */
export function useColumnWidth(): number {
  return Math.min(useWindowDimensions().width, COLUMN_WIDTH);
}
