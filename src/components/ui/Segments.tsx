import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, TOUCH_SIZE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { Tappable } from './Tappable';
import { Text } from './Text';

type Props<T> = {
  label: string;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange: (value: T) => void;
};

export function Segments<T extends string>({ label, options, value, onChange }: Props<T>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const checked = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={checked}
            onPress={() => onChange(option.value)}
            style={[styles.segment, checked && styles.checked]}
          >
            <Text variant="rowTitle" color={checked ? 'text' : 'muted'} centered>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: radius.row, backgroundColor: colors.border },
  // The track's rim is each segment's own border, so that all of its height takes the touch.
  segment: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: radius.row,
    borderWidth: 3,
    borderColor: colors.border,
  },
  checked: { backgroundColor: colors.surface },
}));
