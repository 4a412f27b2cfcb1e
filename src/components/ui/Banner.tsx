import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, tones, TOUCH_SIZE, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Strong, Text } from './Text';

export type BannerProps = {
  tone: Tone;
  icon?: IconName;
  /** A bold first sentence. */
  title?: string;
  message?: string;
  action?: { label: string; onPress: () => unknown };
};

const ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  brand: 'information-circle',
  warning: 'warning',
  danger: 'alert-circle',
  success: 'checkmark-circle',
};

export function Banner({ tone, icon, title, message, action }: BannerProps): ReactNode {
  const { text, wash } = tones[tone];
  return (
    <View role="status" style={[styles.banner, { backgroundColor: useColors()[wash] }]}>
      <View style={styles.body}>
        <Icon name={icon ?? ICONS[tone]} size={18} color={text} />
        <Text variant="detail" color={text} style={styles.words}>
          {title && <Strong color={text}>{title} </Strong>}
          {message}
        </Text>
      </View>
      {action && (
        <Tappable onPress={action.onPress} style={styles.action}>
          <Text variant="detail" color={text} bold style={styles.link}>
            {action.label}
          </Text>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.base,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  body: { flexGrow: 1, flexBasis: 190, flexDirection: 'row', gap: space.base, paddingVertical: space.md },
  words: { flex: 1 },
  action: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: '100%',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  link: { textDecorationLine: 'underline' },
});
