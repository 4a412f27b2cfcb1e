import type { ReactNode } from 'react';
import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space, TOUCH_SIZE } from '@/constants/theme';
import { themedStyles, useColors } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

type Props = {
  label: string;
  onPress: () => unknown;
  variant?: 'primary' | 'outline' | 'danger' | 'link';
  /** On a primary button it gets a darker block of its own, which marks a screen's main action. */
  icon?: IconName;
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  'aria-label'?: string;
};

export function Button({
  label,
  variant = 'primary',
  icon,
  compact,
  busy,
  disabled,
  style,
  ...rest
}: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const filled = variant === 'primary' || variant === 'danger';
  const color = filled ? 'onFill' : 'brand';
  const small = compact || variant === 'link';
  const split = variant === 'primary' && icon && !compact;
  const sign = busy ? (
    <ActivityIndicator color={colors[color]} aria-hidden />
  ) : (
    icon && <Icon name={icon} color={color} />
  );
  return (
    <Tappable
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[variant], small && styles.small, disabled && styles.disabled, style]}
      {...rest}
    >
      {split && <View style={styles.block}>{sign}</View>}
      <View style={[styles.face, split && styles.splitFace]}>
        {!split && sign}
        <Text variant={small || !filled ? 'rowTitle' : 'control'} color={color} centered style={styles.label}>
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    justifyContent: 'center',
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  small: { minHeight: TOUCH_SIZE },
  primary: { backgroundColor: colors.brandFill },
  danger: { backgroundColor: colors.dangerFill },
  outline: { borderWidth: 1.5, borderColor: colors.brand },
  link: {},
  disabled: { opacity: 0.55 },
  block: { width: 52, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.brandDeep },
  face: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.base,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  // Only the split variant sets flexGrow: in Yoga, a growing child stretches a content-sized parent to full width.
  splitFace: { flexGrow: 1 },
  label: { flexShrink: 1 },
}));
