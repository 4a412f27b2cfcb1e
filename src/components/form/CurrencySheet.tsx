import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Divided } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet, type Openable } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { searchCurrencies } from '@/lib/cards/currencies';
import { useWalletStore } from '@/stores/walletStore';

type ListProps = { value: string; onPick: (code: string) => void };

const FIRST_ROWS = 6;
const ROW_HEIGHT = 53;

function CurrencyList({ value, onPick }: ListProps): ReactNode {
  const [query, setQuery] = useState('');
  const [showsAll, setShowsAll] = useState(false);
  const cards = useWalletStore((state) => state.cards);
  const found = searchCurrencies(query, [value, ...cards.map((card) => card.currency)]);
  const shown = showsAll ? found : found.slice(0, FIRST_ROWS);
  return (
    <>
      <SearchField
        label="Search currencies"
        placeholder="Name or code"
        value={query}
        onChangeText={setQuery}
      />
      <View style={styles.results}>
        {found.length === 0 && (
          <Text color="muted" centered>
            No currency matches. Try its three-letter code.
          </Text>
        )}
        <Divided>
          {shown.map(({ code, name }) => (
            <Row
              key={code}
              role="radio"
              aria-checked={code === value}
              leading={
                <Text variant="detail" color="muted" bold style={styles.code}>
                  {code}
                </Text>
              }
              title={name}
              trailing={code === value ? <Icon name="checkmark-circle" color="brand" /> : null}
              onPress={() => onPick(code)}
            />
          ))}
          {shown.length < found.length && (
            <Button variant="link" label={`Show all ${found.length}`} onPress={() => setShowsAll(true)} />
          )}
        </Divided>
      </View>
    </>
  );
}

export function CurrencySheet({
  value,
  onPick,
  ...sheet
}: Openable & ListProps & { title: string; subject?: string }): ReactNode {
  function pick(code: string): void {
    sheet.onClose();
    onPick(code);
  }
  return (
    <Sheet {...sheet}>
      <CurrencyList value={value} onPick={pick} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Keeps the sheet from jumping as the results change.
  results: { minHeight: (FIRST_ROWS + 1) * ROW_HEIGHT },
  code: { minWidth: 36 },
});
