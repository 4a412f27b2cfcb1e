import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { GradientFill } from '@/components/ui/GradientFill';
import { Text } from '@/components/ui/Text';
import { brandGradient, cardGradients, radius, typeScale, type Gradient } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { folded } from '@/lib/words';

/** The same retailer has the same colour on every phone, however its name is capitalised. */
function gradientFor(retailer: string): Gradient {
  const hash = [...folded(retailer)].reduce(
    (sum, letter) => (sum * 14965 + letter.charCodeAt(0)) % 65_521,
    0,
  );
  return cardGradients[hash % cardGradients.length] ?? brandGradient;
}

type SurfaceProps = { retailer: string; style?: StyleProp<ViewStyle>; children: ReactNode };

/** The coloured face of a retailer's card. */
export function CardSurface({ retailer, style, children }: SurfaceProps): ReactNode {
  const styles = useStyles();
  return (
    <GradientFill gradient={gradientFor(retailer)} style={[styles.surface, style]}>
      <View style={styles.glint} />
      {children}
    </GradientFill>
  );
}

type MonogramProps = { retailer: string; onSurface?: boolean };

/** The retailer's initial: in its colour, or frosted when it lies on its own card. */
export function Monogram({ retailer, onSurface }: MonogramProps): ReactNode {
  const styles = useStyles();
  const initial = (
    <Text color="onFill" allowFontScaling={false} aria-hidden style={typeScale.title}>
      {[...retailer.toUpperCase()][0]}
    </Text>
  );
  return onSurface ? (
    <View style={[styles.monogram, styles.frosted]}>{initial}</View>
  ) : (
    <GradientFill gradient={gradientFor(retailer)} style={styles.monogram}>
      {initial}
    </GradientFill>
  );
}

const useStyles = themedStyles((colors) => ({
  surface: { borderRadius: radius.panel, overflow: 'hidden' },
  glint: {
    position: 'absolute',
    top: -70,
    right: -70,
    width: 220,
    height: 220,
    borderRadius: radius.round,
    backgroundColor: colors.onFillGlint,
  },
  monogram: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  frosted: { backgroundColor: colors.onFillWash },
}));
