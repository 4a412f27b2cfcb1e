import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, tones, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';

type Props = { icon: IconName; tone?: Tone; size?: number };

export function IconTile({ icon, tone = 'brand', size = 40 }: Props): ReactNode {
  const backgroundColor = useColors()[tones[tone].wash];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={Math.max(14, size / 2)} color={tones[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
});
