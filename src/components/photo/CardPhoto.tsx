import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { RowPanel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { useCardPhoto, type SavedPhoto } from '@/hooks/useCardPhoto';
import type { Card } from '@/lib/cards/card';
import { Thumbnail } from './Thumbnail';

function subtitleOf({ jpeg, error, uploaded }: SavedPhoto): string {
  if (error) return 'Not on this device yet';
  return jpeg && !uploaded ? 'Saved here, waiting to upload' : 'For when the barcode won’t scan';
}

export function CardPhoto({ card }: { card: Card }): ReactNode {
  const photo = useCardPhoto(card);
  return (
    photo && (
      <RowPanel>
        <Row
          leading={<Thumbnail jpeg={photo.jpeg} />}
          title="Photo of the card"
          subtitle={subtitleOf(photo)}
          onPress={() => router.navigate(`/card/${card.id}/photo`)}
        />
      </RowPanel>
    )
  );
}
