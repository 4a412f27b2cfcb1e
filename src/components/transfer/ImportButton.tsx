import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Note } from '@/components/ui/Note';
import { Sheet } from '@/components/ui/Sheet';
import { useAction } from '@/hooks/useAction';
import type { ImportChoice } from '@/hooks/useImportChoice';
import type { Draft } from '@/hooks/useImportFile';
import { messageOf } from '@/lib/userError';
import { counted } from '@/lib/words';
import { toast } from '@/stores/toastStore';
import { importCards, type ImportOutcome } from '@/stores/transfer';
import { wallet } from '@/stores/walletStore';
import { ImportProgress, ImportResult } from './ImportResult';

function labelFor({ chosen, preferences }: ImportChoice): string {
  if (chosen.size > 0) return `Import ${counted(chosen.size, 'card')}`;
  return preferences?.wanted ? 'Import preferences' : 'Nothing to import';
}

/** Starts the import, and follows it with its progress and its result. */
export function ImportButton({
  draft: { reading, corrections },
  choice,
}: {
  draft: Draft;
  choice: ImportChoice;
}): ReactNode {
  const [progress, setProgress] = useState({ done: 0, total: 0 });
  const [outcome, setOutcome] = useState<ImportOutcome>();
  const [leaving, setLeaving] = useState(false);
  const { chosen, preferences } = choice;

  const start = useAction(async () => {
    // The wallet counts records, of which a card has several.
    const report = (done: number, total: number): void =>
      setProgress({ done: Math.floor((done / total) * chosen.size), total: chosen.size });
    report(0, 1);
    const imported = await importCards(reading.cards, chosen, report);
    if (preferences?.wanted) {
      await wallet()
        .setPreferences(preferences.changes)
        .catch((error: unknown) => toast(`The preferences were not restored. ${messageOf(error)}`));
    }
    setOutcome(imported);
  });

  function finish(): void {
    setLeaving(true);
    router.dismissTo('/');
  }

  const unanswered = reading.questions.some(({ topic }) => !corrections[topic]);
  const leftOut = reading.problems.filter((problem) => problem.leftOut);
  const leftOutHint =
    chosen.size > 0 && leftOut.length > 0
      ? `${counted(leftOut.length, 'row')} with a problem will be left out.`
      : null;
  return (
    <>
      <Note>{start.error}</Note>
      <Note tone="neutral">{unanswered ? 'Answer the question above first.' : leftOutHint}</Note>
      <Button
        icon="download-outline"
        label={labelFor(choice)}
        disabled={unanswered || (chosen.size === 0 && !preferences?.wanted)}
        onPress={start.run}
      />
      <Sheet
        open={!leaving && (start.busy || outcome !== undefined)}
        onClose={finish}
        pinned={!outcome}
        title={outcome ? 'Import complete' : 'Importing'}
        closeLabel="Close"
      >
        {outcome ? (
          <ImportResult outcome={outcome} leftOut={leftOut} onDone={finish} />
        ) : (
          <ImportProgress {...progress} />
        )}
      </Sheet>
    </>
  );
}
