import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, TOUCH_SIZE } from '@/constants/theme';
import { themedStyles, useLargeText } from '@/hooks/useTheme';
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
  const abreast = !useLargeText();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, abreast && styles.line]}>
      {options.map((option) => {
        const checked = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={checked}
            onPress={() => onChange(option.value)}
            style={[styles.segment, abreast && styles.share, checked && styles.checked]}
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
  track: { borderRadius: radius.row, backgroundColor: colors.border },
  line: { flexDirection: 'row' },
  share: { flex: 1 },
  // The track's rim is each segment's own border, so that all of its height takes the touch.
  segment: {
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: radius.row,
    borderWidth: 3,
    borderColor: colors.border,
  },
  checked: { backgroundColor: colors.surface },
}));
