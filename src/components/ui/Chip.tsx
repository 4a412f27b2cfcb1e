import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, TOUCH_SIZE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

type Props = {
  label: string;
  onPress: () => unknown;
  role?: 'button' | 'checkbox' | 'radio';
  checked?: boolean;
  'aria-label'?: string;
};

export function Chip({ label, role = 'button', checked, ...rest }: Props): ReactNode {
  const styles = useStyles();
  const color = checked ? 'brand' : 'muted';
  return (
    <Tappable role={role} aria-checked={checked} style={[styles.chip, checked && styles.checked]} {...rest}>
      {role === 'checkbox' && <Icon name={checked ? 'checkbox' : 'square-outline'} size={16} color={color} />}
      <Text variant="detail" color={color} bold style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

type GroupProps = { label: string; role?: 'group' | 'radiogroup'; children: ReactNode };

/** Chips that share a line's width, and wrap where it is too narrow. */
export function ChipGroup({ label, role = 'group', children }: GroupProps): ReactNode {
  return (
    <View role={role} aria-label={label} style={useStyles().group}>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: '100%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.well,
  },
  checked: { backgroundColor: colors.brandWash },
  label: { flexShrink: 1 },
}));
