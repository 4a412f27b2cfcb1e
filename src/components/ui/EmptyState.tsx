import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type Tone } from '@/constants/theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

type Props = {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** What to do next. */
  children?: ReactNode;
};

export function EmptyState({ icon, tone, title, message, children }: Props): ReactNode {
  return (
    <View style={styles.state}>
      <IconTile icon={icon} tone={tone} size={72} />
      <Text role="heading" aria-level={2} variant="sheetTitle" centered>
        {title}
      </Text>
      <Text color="muted" centered>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: space.md,
    paddingTop: space.xxl,
    paddingBottom: space.lg,
    paddingHorizontal: space.lg,
  },
  actions: { alignSelf: 'stretch', gap: space.base, marginTop: space.md },
});
