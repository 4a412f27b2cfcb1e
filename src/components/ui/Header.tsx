import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, shadow, space, TOUCH_SIZE } from '@/constants/theme';
import { goBack } from '@/hooks/navigation';
import { themedStyles } from '@/hooks/useTheme';
import { IconButton } from './IconButton';
import { Divider } from './Panel';
import { Text, type TextProps } from './Text';
import { BAR_GROWTH } from './textStyles';

type TabHeaderProps = {
  title: string;
  /** The line under the title. Put its numbers in `Strong`. */
  summary: ReactNode;
  actions?: ReactNode;
  /** Shown under a rule. */
  children?: ReactNode;
};

export function TabHeader({ title, summary, actions, children }: TabHeaderProps): ReactNode {
  const styles = useStyles();
  const paddingTop = Math.max(useSafeAreaInsets().top + space.sm, space.lg);
  return (
    <View style={[styles.slab, styles.tab, { paddingTop }]}>
      <View>
        <View style={styles.line}>
          <Text
            role="heading"
            variant="screenTitle"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.title}
          >
            {title}
          </Text>
          {actions}
        </View>
        <Text color="muted" growth={BAR_GROWTH}>
          {summary}
        </Text>
      </View>
      {children && <Divider />}
      {children}
    </View>
  );
}

export function BarTitle(props: Pick<TextProps, 'color' | 'children'>): ReactNode {
  return (
    <Text
      role="heading"
      variant="title"
      growth={BAR_GROWTH}
      centered
      numberOfLines={1}
      style={useStyles().title}
      {...props}
    />
  );
}

type HeaderProps = { title: string; action?: ReactNode; onBack?: () => void };

/** The header of a pushed screen. */
export function Header({ title, action, onBack = goBack }: HeaderProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[styles.slab, styles.pushed, styles.line, { paddingTop: useSafeAreaInsets().top + space.sm }]}
    >
      <IconButton icon="chevron-back" label="Back" size={26} onPress={onBack} />
      <BarTitle>{title}</BarTitle>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  slab: {
    zIndex: 1,
    backgroundColor: colors.surface,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  tab: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.md, boxShadow: shadow.large },
  pushed: { paddingHorizontal: space.base, paddingBottom: space.sm, boxShadow: shadow.small },
  line: { minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: space.base },
  title: { flex: 1 },
  action: { minWidth: TOUCH_SIZE },
}));
