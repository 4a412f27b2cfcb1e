import { useState, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Note } from '@/components/ui/Note';
import { Divided } from '@/components/ui/Panel';
import { Row, SwitchRow } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/theme';
import { fromLibrary, fromSystemCamera, type PhotoSource } from '@/device/photoSources';
import { useAction } from '@/hooks/useAction';
import { useCardPhoto } from '@/hooks/useCardPhoto';
import { themedStyles, useColors } from '@/hooks/useTheme';
import type { Card } from '@/lib/cards/card';
import type { Bytes } from '@/lib/vault/crypto';
import { JpegImage } from './JpegImage';

/** A new JPEG, null to remove the card's photo, or undefined to leave things as they are. */
export type PhotoChoice = Bytes | null | undefined;

type Props = { card?: Card; scanned?: Bytes; value: PhotoChoice; onChange: (choice: PhotoChoice) => void };

const PRIVATE = 'Encrypted, like the rest of the card';

export function PhotoField({ card, scanned, value, onChange }: Props): ReactNode {
  const styles = useStyles();
  const saved = useCardPhoto(card);
  const shown = scanned ?? (value === undefined ? saved?.jpeg : value);
  return (
    <View style={styles.field}>
      <Text variant="label" aria-hidden>
        Photo
      </Text>
      {shown && <JpegImage jpeg={shown} label="Photo of the card" style={styles.preview} />}
      {scanned ? (
        <SwitchRow
          icon="image-outline"
          title="Keep the photo"
          subtitle={value ? PRIVATE : 'It is discarded when you save'}
          on={Boolean(value)}
          onChange={(keep) => onChange(keep ? scanned : undefined)}
        />
      ) : (
        <PhotoChooser
          hasPhoto={Boolean(value === undefined ? saved : value)}
          onPick={onChange}
          onRemove={() => onChange(saved ? null : undefined)}
        />
      )}
    </View>
  );
}

type ChooserProps = { hasPhoto: boolean; onPick: (jpeg: Bytes) => void; onRemove: () => void };

function PhotoChooser({ hasPhoto, onPick, onRemove }: ChooserProps): ReactNode {
  const colors = useColors();
  const [open, setOpen] = useState(false);
  const pick = useAction(async (source: PhotoSource) => {
    setOpen(false);
    const jpeg = await source();
    if (jpeg) onPick(jpeg);
  });
  function remove(): void {
    setOpen(false);
    onRemove();
  }
  return (
    <>
      <Row
        icon="camera-outline"
        title={hasPhoto ? 'Replace or remove' : 'Add a photo'}
        subtitle={PRIVATE}
        trailing={pick.busy ? <ActivityIndicator color={colors.brand} aria-hidden /> : undefined}
        disabled={pick.busy}
        onPress={() => setOpen(true)}
      />
      <Note>{pick.error}</Note>
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title="Photo"
        subject="Only your own devices can open it"
      >
        <Divided>
          <Row icon="camera-outline" title="Take a photo" onPress={() => pick.run(fromSystemCamera)} />
          <Row icon="image-outline" title="Choose a photo" onPress={() => pick.run(fromLibrary)} />
          {hasPhoto && (
            <Row
              icon="trash-outline"
              tone="danger"
              title="Remove the photo"
              trailing={null}
              onPress={remove}
            />
          )}
        </Divided>
      </Sheet>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { marginBottom: -space.sm },
  preview: {
    width: '100%',
    height: 210,
    marginTop: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.well,
  },
}));
