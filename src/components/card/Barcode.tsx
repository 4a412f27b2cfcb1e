import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/theme';
import { BarcodeImage } from '@/device/BarcodeImage';
import { themedStyles } from '@/hooks/useTheme';
import { BARCODE_NAMES } from '@/lib/cards/barcode';
import { drawableBarcodeOf, fitBarcodeInto, type Size } from '@/lib/cards/barcodeShape';
import type { CardDetails } from '@/lib/cards/card';
import { groupedNumber, numberOf } from '@/lib/cards/numbers';

type Props = {
  card: Pick<CardDetails, 'cardNumber' | 'barcodeValue' | 'barcodeFormat'>;
  /** It takes all of the width, and as much of the height as it needs. */
  room: Size;
};

const LONG_NUMBER = 40;

/** What the till needs, black on white: the barcode in its quiet zone, or else the number in large digits. */
export function Barcode({ card, room }: Props): ReactNode {
  const styles = useStyles();
  const barcode = drawableBarcodeOf(card);
  if (!barcode) {
    const number = numberOf(card);
    return (
      <View style={[styles.paper, styles.digits, { width: room.width }]}>
        <Text variant={number.length > LONG_NUMBER ? 'title' : 'sheetTitle'} color="ink" centered>
          {groupedNumber(number)}
        </Text>
      </View>
    );
  }
  const { width, height, margin } = fitBarcodeInto(room, barcode);
  return (
    <View
      role="img"
      accessible
      aria-label={`${BARCODE_NAMES[barcode.format]} barcode`}
      style={[styles.paper, styles.code, { width: room.width, paddingVertical: margin }]}
    >
      <View style={{ width, height }}>
        <BarcodeImage {...barcode} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  paper: { justifyContent: 'center', borderRadius: radius.control, backgroundColor: colors.paper },
  code: { alignItems: 'center' },
  digits: { minHeight: 110, padding: space.lg },
}));
