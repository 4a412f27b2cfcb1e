import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

type Props = { icon?: IconName; title: string; children: ReactNode };

/** The opening of a screen on the way into the wallet. */
export function Intro({ icon, title, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.intro}>
      {icon && (
        <View style={styles.disc}>
          <Icon name={icon} size={36} color="onFill" />
        </View>
      )}
      <Text role="heading" variant="screenTitle">
        {title}
      </Text>
      <Text color="muted">{children}</Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  intro: { gap: space.base, marginBottom: space.base },
  disc: {
    width: 104,
    height: 104,
    marginTop: space.lg,
    marginBottom: space.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 10,
    borderColor: colors.brandWash,
    backgroundColor: colors.brandFill,
  },
}));
