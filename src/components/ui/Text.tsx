import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';
import { growthOf, styleOf, textStyles, type TextVariant } from './textStyles';

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  bold?: boolean;
  centered?: boolean;
  /** The most that the user's text size may enlarge it, where the variant's own limit is too much. */
  growth?: number;
};

export function Text({
  variant = 'body',
  color,
  bold,
  centered,
  growth,
  style,
  ...rest
}: TextProps): ReactNode {
  const colors = useColors();
  const tint = { color: colors[color ?? (variant === 'label' ? 'muted' : 'text')] };
  return (
    <NativeText
      maxFontSizeMultiplier={growth ?? growthOf(variant)}
      style={[
        growth ? styleOf(variant, growth) : styles[variant],
        bold && styles.bold,
        centered && styles.centered,
        tint,
        style,
      ]}
      {...rest}
    />
  );
}

/** Emphasis inside a sentence, at the sentence's size. */
export function Strong({ children, color = 'text' }: { children: ReactNode; color?: ColorName }): ReactNode {
  return <NativeText style={[styles.bold, { color: useColors()[color] }]}>{children}</NativeText>;
}

const styles = StyleSheet.create({
  ...textStyles,
  bold: { fontWeight: '700' },
  centered: { textAlign: 'center' },
});
