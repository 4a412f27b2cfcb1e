import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, tones, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export type BadgeProps = { label: string; tone?: Tone; icon?: IconName };

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const { text, wash } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[wash] }]}>
      {icon && <Icon name={icon} size={12} color={text} />}
      <Text variant="caption" color={text} bold style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.base,
    paddingVertical: 3,
    borderRadius: radius.tile,
  },
  label: { flexShrink: 1 },
});
