import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { goBack } from '@/hooks/navigation';
import { themedStyles } from '@/hooks/useTheme';
import { useTillScreen } from '@/hooks/useTillScreen';
import { drawableBarcodeOf, isLongBarcode, type Size } from '@/lib/cards/barcodeShape';
import type { Card } from '@/lib/cards/card';
import { Barcode } from './Barcode';

export function FullScreenBarcode({ card }: { card: Card }): ReactNode {
  useTillScreen();
  const styles = useStyles();
  const barcode = drawableBarcodeOf(card);
  const [turned, setTurned] = useState(barcode !== null && isLongBarcode(barcode));
  const [stage, setStage] = useState<Size>();
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style="dark" />
      <View style={styles.bar}>
        <IconButton icon="close" color="ink" size={26} label="Close" onPress={goBack} />
        <Text role="heading" variant="title" color="ink" centered numberOfLines={1} style={styles.title}>
          {card.retailer}
        </Text>
        <IconButton
          icon={turned ? 'phone-portrait-outline' : 'phone-landscape-outline'}
          color="ink"
          label="Turn"
          onPress={() => setTurned(!turned)}
        />
      </View>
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
    </SafeAreaView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.paper },
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.base, padding: space.base },
  title: { flex: 1 },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  code: { position: 'absolute' },
  turned: { transform: [{ rotate: '90deg' }] },
}));
