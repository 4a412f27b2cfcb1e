import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, shadow, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { Text } from './Text';

type Props = { children: ReactNode; style?: StyleProp<ViewStyle> };

export function Panel({ children, style }: Props): ReactNode {
  return <View style={[useStyles().panel, style]}>{children}</View>;
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

/** Puts a hairline between its children. */
export function Divided({ children, style }: Props): ReactNode {
  return (
    <View style={style}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** A panel of rows with hairlines between them. */
export function RowPanel({ children, style }: Props): ReactNode {
  const styles = useStyles();
  return <Divided style={[styles.panel, styles.rows, style]}>{children}</Divided>;
}

export function SectionLabel({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text role="heading" aria-level={2} variant="label" style={useStyles().section}>
      {children}
    </Text>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.panel,
    backgroundColor: colors.surface,
    boxShadow: shadow.small,
  },
  rows: { gap: 0, paddingVertical: 0, paddingHorizontal: space.md },
  divider: { height: 1, backgroundColor: colors.border },
  section: { marginTop: space.base },
}));
