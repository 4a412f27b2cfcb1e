import type { TextStyle } from 'react-native';
import { typeScale } from '@/constants/theme';
import { pageTextScale } from '@/device/textScale';

export type TextVariant = keyof typeof typeScale;

// Headings are large already, and at twice their size one word would not fit a small phone.
const HEADING_GROWTH: Partial<Record<string, number>> = { screenTitle: 1.25, sheetTitle: 1.4, amount: 1.6 };

/** How far a kind of text follows the user's text size. */
export function growthOf(variant: string): number {
  return HEADING_GROWTH[variant] ?? 2;
}

export const textStyles = Object.fromEntries(
  Object.entries(typeScale).map(([variant, style]) => {
    const scale = Math.min(pageTextScale, growthOf(variant));
    const lineHeight = 'lineHeight' in style ? style.lineHeight * scale : undefined;
    return [variant, { ...style, fontSize: style.fontSize * scale, lineHeight }];
  }),
) as Record<TextVariant, TextStyle>;
