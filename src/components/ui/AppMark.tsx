import type { ReactNode } from 'react';
import { Image } from 'react-native';

export function AppMark({ size }: { size: number }): ReactNode {
  return (
    <Image source={require('../../../assets/mark.png')} aria-hidden style={{ width: size, height: size }} />
  );
}
