import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Lightbox } from '@/components/ui/Lightbox';
import { Screen } from '@/components/ui/Screen';
import { useCardPhoto } from '@/hooks/useCardPhoto';
import { useColors } from '@/hooks/useTheme';
import type { Card } from '@/lib/cards/card';
import type { Bytes } from '@/lib/vault/crypto';
import { ZoomablePhoto } from './ZoomablePhoto';

export function FullScreenPhoto({ card }: { card: Card }): ReactNode {
  const photo = useCardPhoto(card);
  if (photo && !photo.error) return <TurnablePhoto title={card.retailer} jpeg={photo.jpeg} />;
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

function TurnablePhoto({ title, jpeg }: { title: string; jpeg: Bytes | undefined }): ReactNode {
  const colors = useColors();
  const [quarterTurns, setQuarterTurns] = useState(0);
  return (
    <Lightbox title={title} ground="ink" onTurn={() => setQuarterTurns((quarterTurns + 1) % 4)}>
      {jpeg ? (
        <ZoomablePhoto key={quarterTurns} jpeg={jpeg} quarterTurns={quarterTurns} />
      ) : (
        <ActivityIndicator color={colors.paper} aria-label="Opening the photo" style={styles.fill} />
      )}
    </Lightbox>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
