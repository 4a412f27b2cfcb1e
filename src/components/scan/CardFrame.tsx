import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { JpegImage } from '@/components/photo/JpegImage';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { palettes, radius, space } from '@/constants/theme';
import type { Scan } from '@/hooks/useScan';

const CARD_SHAPE = 1.586;

/** Where to hold the card, and then the photo that is being read. Its edge tells how the scan is going. */
export function CardFrame({ scan, forCamera }: { scan: Scan; forCamera: boolean }): ReactNode {
  const { step, photo } = scan;
  return (
    <View style={styles.stage}>
      <View style={[styles.frame, photo ? styles.holding : styles.window, styles[step]]}>
        {photo && <JpegImage jpeg={photo} label="The photo to scan" style={styles.photo} />}
        {!photo && !forCamera && <Icon name="images-outline" size={44} color="onFillSoft" />}
      </View>
      {!photo && step !== 'failed' && (
        <Text color="onFillSoft" centered>
          {forCamera ? 'Fit the side with the number in the frame' : 'A card, a voucher or a screenshot'}
        </Text>
      )}
    </View>
  );
}

// The viewfinder is dark in either mode.
const colors = palettes.dark;

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'center', gap: space.lg, padding: space.lg },
  frame: {
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.row,
    borderWidth: 3,
  },
  window: { width: '100%', aspectRatio: CARD_SHAPE, boxShadow: `0 0 0 1000px ${colors.scrim}` },
  holding: { flexBasis: 440, overflow: 'hidden', backgroundColor: colors.page },
  photo: { width: '100%', height: '100%' },
  aiming: { borderWidth: 2, borderStyle: 'dashed', borderColor: colors.onFillSoft },
  taking: { borderColor: colors.brandFill },
  reading: { borderColor: colors.brandFill },
  read: { borderColor: colors.successFill },
  failed: { borderColor: colors.dangerFill },
});
