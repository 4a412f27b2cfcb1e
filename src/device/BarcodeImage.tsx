import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BarcodeCreatorView, BarcodeFormat } from 'react-native-barcode-creator';
import { palettes } from '@/constants/theme';
import type { DrawableBarcode } from '@/lib/cards/barcodeShape';

const { paper, ink } = palettes.light;

/** Fills its parent with the bare code. The shape and the quiet zone are the parent's job. */
export function BarcodeImage({ value, format }: DrawableBarcode): ReactNode {
  // The native view encodes after each single prop, so a changed card gets a new view and never a half-updated one.
  return (
    <BarcodeCreatorView
      key={format + value}
      value={value}
      format={BarcodeFormat[format]}
      background={paper}
      foregroundColor={ink}
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
