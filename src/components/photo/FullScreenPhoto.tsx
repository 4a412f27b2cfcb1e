import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { goBack } from '@/hooks/navigation';
import { useCardPhoto } from '@/hooks/useCardPhoto';
import { themedStyles, useColors } from '@/hooks/useTheme';
import { useTillScreen } from '@/hooks/useTillScreen';
import type { Card } from '@/lib/cards/card';
import type { Bytes } from '@/lib/vault/crypto';
import { ZoomablePhoto } from './ZoomablePhoto';

export function FullScreenPhoto({ card }: { card: Card }): ReactNode {
  const photo = useCardPhoto(card);
  if (photo && !photo.error) return <Lightbox title={card.retailer} jpeg={photo.jpeg} />;
  return (
    <Screen header={<Header title={card.retailer} />}>
      <EmptyState
        icon="image-outline"
        title={photo ? 'The photo is not here yet' : 'This card has no photo'}
        message={photo?.error ?? 'Edit the card to add one.'}
      >
        {photo && <Button icon="refresh" label="Try again" onPress={photo.reload} />}
      </EmptyState>
    </Screen>
  );
}

function Lightbox({ title, jpeg }: { title: string; jpeg: Bytes | undefined }): ReactNode {
  useTillScreen();
  const styles = useStyles();
  const colors = useColors();
  const [quarterTurns, setQuarterTurns] = useState(0);
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style="light" />
      <View style={styles.bar}>
        <IconButton icon="close" color="onFill" size={26} label="Close" onPress={goBack} />
        <Text role="heading" variant="title" color="onFill" centered numberOfLines={1} style={styles.fill}>
          {title}
        </Text>
        <IconButton
          icon="reload"
          color="onFill"
          label="Turn"
          onPress={() => setQuarterTurns((quarterTurns + 1) % 4)}
        />
      </View>
      {jpeg ? (
        <ZoomablePhoto key={quarterTurns} jpeg={jpeg} quarterTurns={quarterTurns} />
      ) : (
        <ActivityIndicator color={colors.onFill} aria-label="Opening the photo" style={styles.fill} />
      )}
    </SafeAreaView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ink },
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.base, padding: space.base },
  fill: { flex: 1 },
}));
