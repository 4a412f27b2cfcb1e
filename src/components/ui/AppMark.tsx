import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { brandGradient } from '@/constants/theme';
import { GradientFill } from './GradientFill';
import { Icon } from './Icon';

export function AppMark({ size }: { size: number }): ReactNode {
  return (
    <GradientFill
      gradient={brandGradient}
      style={[styles.mark, { width: size, height: size, borderRadius: size / 4 }]}
    >
      <Icon name="gift" size={size * 0.55} color="onFill" />
    </GradientFill>
  );
}

const styles = StyleSheet.create({ mark: { alignItems: 'center', justifyContent: 'center' } });
