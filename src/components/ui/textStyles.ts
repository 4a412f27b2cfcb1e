import type { TextStyle } from 'react-native';
import { typeScale } from '@/constants/theme';
import { pageTextScale } from '@/device/textScale';

export type TextVariant = keyof typeof typeScale;

// Headings are large already, and at twice their size one word would not fit a small phone.
const HEADING_GROWTH: Partial<Record<TextVariant, number>> = {
  screenTitle: 1.25,
  sheetTitle: 1.4,
  amount: 1.6,
};

/** For text in a bar that stays put, which must leave room for what scrolls. */
export const BAR_GROWTH = 1.4;

/** How far a kind of text follows the user's text size. */
export function growthOf(variant: TextVariant): number {
  return HEADING_GROWTH[variant] ?? 2;
}

export function styleOf(variant: TextVariant, growth: number = growthOf(variant)): TextStyle {
  const style = typeScale[variant];
  const scale = Math.min(pageTextScale, growth);
  const lineHeight = 'lineHeight' in style ? style.lineHeight * scale : undefined;
  return { ...style, fontSize: style.fontSize * scale, lineHeight };
}

export const textStyles = Object.fromEntries(
  (Object.keys(typeScale) as TextVariant[]).map((variant) => [variant, styleOf(variant)]),
) as Record<TextVariant, TextStyle>;
