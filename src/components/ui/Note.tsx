import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, tones, type Tone } from '@/constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';

type Props = { tone?: Tone; children: string | null | undefined };

/** An error or a warning beside the thing that it is about. Takes no room without text. */
export function Note({ tone = 'danger', children }: Props): ReactNode {
  if (!children) return null;
  const color = tones[tone].text;
  return (
    <View role="alert" aria-live="polite" accessible style={styles.note}>
      <Icon name="alert-circle" size={17} color={color} />
      <Text variant="detail" color={color} style={styles.words}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ note: { flexDirection: 'row', gap: space.sm }, words: { flexShrink: 1 } });
