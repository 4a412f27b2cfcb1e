import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Gradient } from '@/constants/theme';

type Props = { gradient: Gradient; style?: StyleProp<ViewStyle>; children?: ReactNode };

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

export function GradientFill({ gradient, ...rest }: Props): ReactNode {
  return <LinearGradient colors={gradient} start={TOP_LEFT} end={BOTTOM_RIGHT} {...rest} />;
}
