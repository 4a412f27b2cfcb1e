import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Tappable, type TappableProps } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/theme';
import { fromLibrary } from '@/device/photoSources';
import type { Scan } from '@/hooks/useScan';
import { themedStyles, useColors } from '@/hooks/useTheme';

function SideButton({ icon, label, ...press }: TappableProps & { icon: IconName; label: string }): ReactNode {
  const styles = useStyles();
  return (
    <Tappable {...press} style={styles.side}>
      <View style={[styles.round, styles.sideDisc]}>
        <Icon name={icon} size={22} color="onFill" />
      </View>
      <Text variant="detail" color="onFill" centered>
        {label}
      </Text>
    </Tappable>
  );
}

type Props = { scan: Scan; ready: boolean; onShoot: () => unknown };

export function ShutterBar({ scan, ready, onShoot }: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const busy = scan.step === 'taking';
  return (
    <View style={[styles.bar, { paddingBottom: useSafeAreaInsets().bottom + space.xl }]}>
      <SideButton
        icon="image-outline"
        label="Choose a photo"
        disabled={busy}
        onPress={() => scan.start(fromLibrary)}
      />
      <Tappable
        aria-label="Take photo"
        aria-busy={busy}
        disabled={busy || !ready}
        onPress={onShoot}
        style={[styles.round, styles.ring, !ready && styles.unready]}
      >
        <View style={[styles.round, styles.disc]}>
          {busy && <ActivityIndicator color={colors.ink} aria-hidden />}
        </View>
      </Tappable>
      <SideButton icon="create-outline" label="Add by hand" onPress={scan.addByHand} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { flexDirection: 'row', alignItems: 'flex-start', gap: space.base, paddingHorizontal: space.base },
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  side: { flex: 1, alignItems: 'center', gap: space.sm, paddingTop: 14 },
  sideDisc: { width: 48, height: 48, backgroundColor: colors.onFillWash },
  ring: { width: 76, height: 76, borderWidth: 4, borderColor: colors.onFill },
  unready: { opacity: 0.55 },
  disc: { width: 60, height: 60, backgroundColor: colors.onFill },
}));
