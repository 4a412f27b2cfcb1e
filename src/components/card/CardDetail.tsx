import { memo, useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardPhoto } from '@/components/photo/CardPhoto';
import { CardReminders } from '@/components/reminders/CardReminders';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Panel } from '@/components/ui/Panel';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { goBack } from '@/hooks/navigation';
import { useSheets } from '@/hooks/useSheets';
import { useTillScreen } from '@/hooks/useTillScreen';
import type { Card } from '@/lib/cards/card';
import { CardActionsSheet, setArchived } from './CardActionsSheet';
import { CardHero } from './CardHero';
import { DeleteCardSheet } from './DeleteCardSheet';
import { History } from './History';
import { SecretRows } from './SecretRows';
import { SetBalanceSheet } from './SetBalanceSheet';
import { SpendSheet } from './SpendSheet';

const Panels = memo(function Panels({ card }: { card: Card }): ReactNode {
  return (
    <>
      <SecretRows card={card} />
      <CardPhoto card={card} />
      <CardReminders card={card} />
      {card.notes !== null && (
        <Panel style={styles.notes}>
          <Text variant="label">Notes</Text>
          <Text selectable>{card.notes}</Text>
        </Panel>
      )}
      <History card={card} />
    </>
  );
});

/** Renders at low priority, so that the barcode and the balance are painted first. */
function DeferredPanels({ card }: { card: Card }): ReactNode {
  const deferredCard = useDeferredValue<Card | null>(card, null);
  return deferredCard && <Panels card={deferredCard} />;
}

export function CardDetail({ card }: { card: Card }): ReactNode {
  useTillScreen();
  const sheets = useSheets<'spend' | 'set' | 'actions' | 'emptied' | 'delete'>();
  const afterEntry = (balanceMinor: number): void =>
    balanceMinor === 0 && !card.archived ? sheets.show('emptied') : sheets.close();

  const footer = card.balanceMinor ? (
    <View style={styles.buttons}>
      <Button
        icon="remove-circle-outline"
        label="Record spend"
        onPress={() => sheets.show('spend')}
        style={styles.main}
      />
      <Button
        variant="outline"
        label="Set balance"
        onPress={() => sheets.show('set')}
        style={styles.second}
      />
    </View>
  ) : (
    <Button icon="pencil" label="Set balance" onPress={() => sheets.show('set')} />
  );

  return (
    <Screen
      header={
        <Header
          title={card.retailer}
          action={
            <IconButton
              icon="ellipsis-horizontal"
              label="Edit, archive or delete"
              onPress={() => sheets.show('actions')}
            />
          }
        />
      }
      footer={footer}
    >
      <CardHero card={card} />
      {card.archived && (
        <Banner
          tone="brand"
          icon="archive"
          message="Archived cards are left out of your total."
          action={{ label: 'Move back', onPress: () => setArchived(card, false) }}
        />
      )}
      {card.needsBalanceCheck && (
        <Banner
          tone="warning"
          title="Check this balance."
          message="Entries from two phones disagree. Ask the retailer what is left, then set the balance."
        />
      )}
      <DeferredPanels card={card} />

      <SpendSheet {...sheets.propsOf('spend')} card={card} onSaved={afterEntry} />
      <SetBalanceSheet {...sheets.propsOf('set')} card={card} onSaved={afterEntry} />
      <CardActionsSheet {...sheets.propsOf('actions')} card={card} onDelete={() => sheets.show('delete')} />
      <CardActionsSheet
        {...sheets.propsOf('emptied')}
        emptied
        card={card}
        onDelete={() => sheets.show('delete')}
      />
      <DeleteCardSheet {...sheets.propsOf('delete')} card={card} onDeleted={goBack} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.base },
  main: { flexGrow: 100, flexShrink: 1, flexBasis: 170 },
  second: { flexGrow: 1 },
  notes: { gap: space.xs, paddingVertical: space.md },
});
