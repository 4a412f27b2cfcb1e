import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactNode } from 'react';
import type { ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

type Props = { name: IconName; size?: number; color?: ColorName };

/** Decoration only: whatever holds an icon carries the name that a screen reader speaks. */
export function Icon({ name, size = 20, color = 'text' }: Props): ReactNode {
  return <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />;
}
