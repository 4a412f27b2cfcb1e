import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { AppMark } from './AppMark';
import { Text } from './Text';

type Props = { text: string; style?: StyleProp<ViewStyle> };

export function NotificationPreview({ text, style }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.preview, style]}>
      <AppMark size={36} />
      <View style={styles.words}>
        <Text variant="detail" bold>
          Spendby
        </Text>
        <Text variant="detail">{text}</Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  preview: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.row,
    backgroundColor: colors.well,
  },
  words: { flex: 1 },
}));
