import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CardFace } from '@/components/card/CardFace';
import { GradientFill } from '@/components/ui/GradientFill';
import { NotificationPreview } from '@/components/ui/NotificationPreview';
import { brandGradient, radius, shadow, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

// On a shorter screen one card is left out, so that the e-mail field shows without scrolling.
const TALL_SCREEN = 740;

export function WelcomeArt(): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const tall = useWindowDimensions().height >= TALL_SCREEN;
  const padding = tall ? 68 : space.lg;
  return (
    <GradientFill
      gradient={brandGradient}
      style={[styles.art, { paddingTop: Math.max(top + space.lg, padding), paddingBottom: padding }]}
    >
      <StatusBar style="light" />
      <View role="img" accessible aria-label="Gift cards, and a reminder that one of them expires in 7 days">
        {tall && (
          <CardFace
            retailer="Bookshop"
            detail="Expires in 20 days"
            amount="$30.00"
            style={[styles.card, styles.behind]}
          />
        )}
        <CardFace
          retailer="Cinema"
          detail="Expires in 7 days"
          amount="$18.50"
          style={[styles.card, styles.inFront]}
        />
        <NotificationPreview text="Cinema card expires in 7 days — 18.50 left." style={styles.notification} />
      </View>
    </GradientFill>
  );
}

const useStyles = themedStyles((colors) => ({
  art: {
    marginTop: -space.md,
    marginHorizontal: -space.lg,
    marginBottom: space.lg,
    paddingHorizontal: 22,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  card: { marginHorizontal: space.md, paddingBottom: 76, boxShadow: shadow.stacked },
  behind: { marginBottom: -54, transform: [{ rotate: '-5deg' }] },
  inFront: { marginBottom: -40, transform: [{ rotate: '3deg' }] },
  notification: { borderRadius: radius.panel, backgroundColor: colors.surface, boxShadow: shadow.large },
}));
