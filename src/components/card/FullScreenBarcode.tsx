import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Lightbox } from '@/components/ui/Lightbox';
import { goBack } from '@/hooks/navigation';
import { drawableBarcodeOf, isLongBarcode, type Size } from '@/lib/cards/barcodeShape';
import type { Card } from '@/lib/cards/card';
import { Barcode } from './Barcode';

export function FullScreenBarcode({ card }: { card: Card }): ReactNode {
  const barcode = drawableBarcodeOf(card);
  const [turned, setTurned] = useState(barcode !== null && isLongBarcode(barcode));
  const [stage, setStage] = useState<Size>();
  return (
    <Lightbox title={card.retailer} ground="paper" onTurn={() => setTurned(!turned)}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={goBack}
        onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}
        style={styles.stage}
      >
        {stage && (
          <View style={[styles.code, turned && styles.turned]}>
            <Barcode card={card} room={turned ? { width: stage.height, height: stage.width } : stage} />
          </View>
        )}
      </Pressable>
    </Lightbox>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  code: { position: 'absolute' },
  turned: { transform: [{ rotate: '90deg' }] },
});
