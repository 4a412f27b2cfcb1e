import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, type ColorName } from '@/constants/theme';
import { themedStyles, useColors } from '@/hooks/useTheme';

type Props = { label: string; done: number; total: number; color?: ColorName };

export function ProgressBar({ label, done, total, color = 'brandFill' }: Props): ReactNode {
  const styles = useStyles();
  const percent = total > 0 ? Math.min(100, Math.round((done / total) * 100)) : 0;
  return (
    <View
      role="progressbar"
      accessible
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: useColors()[color] }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    height: 6,
    alignSelf: 'stretch',
    borderRadius: radius.round,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
  fill: { height: '100%' },
}));
