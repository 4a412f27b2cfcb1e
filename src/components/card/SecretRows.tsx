import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { RowPanel } from '@/components/ui/Panel';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { copyText } from '@/device/clipboard';
import type { Card } from '@/lib/cards/card';
import { groupedNumber, lastDigits, numberOf } from '@/lib/cards/numbers';
import { onPresenceChange } from '@/stores/presenceStore';
import { toast, toastFailure } from '@/stores/toastStore';

type RowProps = { label: string; value: string; masked: string; revealed: string };

function SecretRow({ label, value, masked, revealed }: RowProps): ReactNode {
  const [shown, setShown] = useState(false);
  useEffect(() => onPresenceChange('foreground', () => setShown(false)), []);
  return (
    <View style={styles.row}>
      <Tappable
        aria-label={shown ? `Hide ${label}: ${revealed}` : `Show ${label}`}
        onPress={() => setShown(!shown)}
        style={styles.reveal}
      >
        <View style={styles.words}>
          <Text variant="label">{label}</Text>
          <Text variant="title" style={styles.value}>
            {shown ? revealed : masked}
          </Text>
        </View>
        <Icon name={shown ? 'eye-off-outline' : 'eye-outline'} size={22} color="brand" />
      </Tappable>
      <IconButton
        icon="copy-outline"
        color="brand"
        label={`Copy ${label}`}
        onPress={() => copyText(value).then(() => toast(`${label} copied.`), toastFailure)}
      />
    </View>
  );
}

export function SecretRows({ card }: { card: Card }): ReactNode {
  const number = numberOf(card);
  return (
    <RowPanel style={styles.panel}>
      <SecretRow
        label={card.cardNumber ? 'Card number' : 'Barcode value'}
        value={number}
        masked={`•••• •••• ${lastDigits(number)}`}
        revealed={groupedNumber(number)}
      />
      {card.pin !== null && <SecretRow label="PIN" value={card.pin} masked="••••" revealed={card.pin} />}
    </RowPanel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: space.lg },
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
  reveal: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.base,
    paddingVertical: 10,
    paddingRight: space.md,
  },
  words: { flex: 1 },
  value: { letterSpacing: 0.8 },
});
