import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { typeScale, type ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

export type TextProps = NativeTextProps & {
  variant?: keyof typeof typeScale;
  color?: ColorName;
  bold?: boolean;
  centered?: boolean;
};

// Headings are large already, and at twice their size one word would not fit a small phone.
const GROWTH: Partial<Record<keyof typeof typeScale, number>> = {
  screenTitle: 1.25,
  sheetTitle: 1.4,
  amount: 1.6,
};

export function Text({ variant = 'body', color, bold, centered, style, ...rest }: TextProps): ReactNode {
  const colors = useColors();
  const tint = { color: colors[color ?? (variant === 'label' ? 'muted' : 'text')] };
  return (
    <NativeText
      maxFontSizeMultiplier={GROWTH[variant] ?? 2}
      style={[styles[variant], bold && styles.bold, centered && styles.centered, tint, style]}
      {...rest}
    />
  );
}

/** Emphasis inside a sentence, at the sentence's size. */
export function Strong({ children, color = 'text' }: { children: ReactNode; color?: ColorName }): ReactNode {
  return <NativeText style={[styles.bold, { color: useColors()[color] }]}>{children}</NativeText>;
}

const styles = StyleSheet.create({
  ...typeScale,
  bold: { fontWeight: '700' },
  centered: { textAlign: 'center' },
});
