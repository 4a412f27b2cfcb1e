import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { RowPanel } from '@/components/ui/Panel';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { space, TOUCH_SIZE } from '@/constants/theme';
import { useImportChoice, type ImportChoice } from '@/hooks/useImportChoice';
import type { Draft } from '@/hooks/useImportFile';
import { usePlan } from '@/hooks/usePlan';
import type { FoundCard, Problem } from '@/lib/transfer/reading';
import type { Corrections } from '@/lib/transfer/sheet/readSheet';
import { counted } from '@/lib/words';
import { toast } from '@/stores/toastStore';
import { FilePanel } from './FilePanel';
import { ImportButton } from './ImportButton';
import { FoundCardRow, ProblemRow } from './PreviewRows';
import { QuestionPanel } from './QuestionPanel';

type Part = 'fresh' | 'held' | 'problems';

const WHEN_EMPTY: Record<Part, string> = {
  fresh: 'This file has no new cards.',
  held: 'None of these cards is in your wallet yet.',
  problems: 'Everything in this file could be read.',
};

function ChoiceLine({ choice: { fresh, chosen, choose } }: { choice: ImportChoice }): ReactNode {
  const { places } = usePlan();
  const fits = fresh.length <= places;
  return (
    <>
      {!fits && (
        <Banner
          tone="brand"
          icon="infinite"
          title={
            places > 0
              ? `The free plan has room for ${counted(places, 'more card')}.`
              : 'Your free wallet is full.'
          }
          message={
            places > 0
              ? 'Tick the ones you want, or upgrade for all.'
              : 'Upgrade, or delete cards to make room.'
          }
          action={{ label: 'Upgrade', onPress: () => router.navigate('/upgrade') }}
        />
      )}
      <View style={styles.line}>
        <Text variant="label" style={styles.count}>
          {chosen.size} of {fresh.length} selected
        </Text>
        {chosen.size > 0 && <Button variant="link" label="Select none" onPress={() => choose([])} />}
        {chosen.size === 0 && fits && (
          <Button variant="link" label="Select all" onPress={() => choose(fresh)} />
        )}
      </View>
    </>
  );
}

type Props = { draft: Draft; onCorrect: (changes: Corrections) => void; onDiscard: () => void };

export function ImportPreview({ draft, onCorrect, onDiscard }: Props): ReactNode {
  const { problems, questions } = draft.reading;
  const choice = useImportChoice(draft.reading);
  const { fresh, held, chosen } = choice;
  const lists: Record<Part, (FoundCard | Problem)[]> = { fresh, held, problems };

  // Each reading opens on the first part that has anything. The import itself, which empties "New", moves nothing.
  const opening = (['fresh', 'problems', 'held'] as const).find((name) => lists[name].length > 0) ?? 'fresh';
  const [{ part, reading }, setShown] = useState({ part: opening, reading: draft.reading });
  if (reading !== draft.reading) setShown({ part: opening, reading: draft.reading });

  function toggle(card: FoundCard): void {
    if (chosen.has(card)) choice.choose([...chosen].filter((other) => other !== card));
    else if (choice.full) toast('The free plan has no room for another card.');
    else choice.choose([...chosen, card]);
  }

  function rowFor(item: FoundCard | Problem): ReactElement {
    if ('message' in item) return <ProblemRow problem={item} />;
    return (
      <FoundCardRow card={item} tick={part === 'fresh' ? { on: chosen.has(item), toggle } : undefined} />
    );
  }

  const above = (
    <View style={styles.above}>
      <FilePanel draft={draft} choice={choice} onCorrect={onCorrect} onDiscard={onDiscard} />
      {questions.map((question) => (
        <QuestionPanel
          key={question.topic}
          question={question}
          answers={draft.corrections}
          onAnswer={onCorrect}
        />
      ))}
      <Segments
        label="What the file holds"
        value={part}
        onChange={(next) => setShown({ part: next, reading })}
        options={[
          { value: 'fresh', label: `${fresh.length} new` },
          { value: 'held', label: `${held.length} in wallet` },
          { value: 'problems', label: counted(problems.length, 'problem') },
        ]}
      />
      {part === 'fresh' && fresh.length > 0 && <ChoiceLine choice={choice} />}
      {part === 'held' && held.length > 0 && (
        <Text variant="detail" color="muted" centered>
          You have these already. They stay as they are.
        </Text>
      )}
    </View>
  );
  return (
    <Screen
      header={<Header title="Import" />}
      scrolls={false}
      footer={<ImportButton draft={draft} choice={choice} />}
    >
      <FlatList
        data={lists[part]}
        keyExtractor={(_, index) => `${part}${index}`}
        renderItem={({ item }) => <RowPanel style={styles.row}>{rowFor(item)}</RowPanel>}
        ListHeaderComponent={above}
        ListEmptyComponent={
          <Text color="muted" centered style={styles.empty}>
            {WHEN_EMPTY[part]}
          </Text>
        }
        initialNumToRender={8}
        windowSize={5}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.lg },
  above: { gap: space.base, marginBottom: space.base },
  line: { minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', marginVertical: -space.base },
  count: { flex: 1 },
  row: { marginBottom: space.sm },
  empty: { padding: space.xl },
});
