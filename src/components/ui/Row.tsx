import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, shadow, space, type Tone } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

export type RowProps = Pick<TappableProps, 'onPress' | 'role' | 'aria-checked' | 'disabled'> & {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon. */
  leading?: ReactNode;
  /** In place of the chevron; null for nothing. */
  trailing?: ReactNode;
};

export function Row({ title, subtitle, icon, tone, leading, trailing, ...press }: RowProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.words}>
        <Text variant="rowTitle" color={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="detail" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing === undefined && press.onPress ? (
        <Icon name="chevron-forward" size={18} color="muted" />
      ) : (
        trailing
      )}
    </>
  );
  return press.onPress ? (
    <Tappable style={styles.row} {...press}>
      {content}
    </Tappable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

type SwitchRowProps = Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'leading'> & {
  on: boolean;
  onChange: (on: boolean) => unknown;
};

/** The whole row is the switch, so that a thumb can hit it and a screen reader meets it once. */
export function SwitchRow({ on, onChange, ...row }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const toggle = (
    <View style={[styles.track, on && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
  return <Row {...row} role="switch" aria-checked={on} onPress={() => onChange(!on)} trailing={toggle} />;
}

const useStyles = themedStyles((colors) => ({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: 10 },
  words: { flex: 1 },
  track: { width: 48, padding: 2, borderRadius: radius.round, backgroundColor: colors.muted },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.brandFill },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radius.round,
    backgroundColor: colors.onFill,
    boxShadow: shadow.medium,
  },
}));
