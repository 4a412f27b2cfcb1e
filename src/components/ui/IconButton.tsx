import type { ReactNode } from 'react';
import { radius, TOUCH_SIZE, type ColorName } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  variant?: 'plain' | 'well' | 'brand';
  color?: ColorName;
  size?: number;
};

export function IconButton({ icon, label, onPress, variant = 'plain', color, size = 22 }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Tappable aria-label={label} onPress={onPress} style={[styles.button, styles[variant]]}>
      <Icon name={icon} size={size} color={variant === 'brand' ? 'onFill' : color} />
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plain: {},
  well: { backgroundColor: colors.well },
  brand: { backgroundColor: colors.brandFill },
}));
