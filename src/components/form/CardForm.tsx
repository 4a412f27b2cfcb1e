import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { PhotoField, type PhotoChoice } from '@/components/photo/PhotoField';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Header } from '@/components/ui/Header';
import { Note } from '@/components/ui/Note';
import { Panel } from '@/components/ui/Panel';
import { Screen } from '@/components/ui/Screen';
import { goBack } from '@/hooks/navigation';
import { useAction } from '@/hooks/useAction';
import { useCardForm, type CardFormState } from '@/hooks/useCardForm';
import { useTextField } from '@/hooks/useTextField';
import type { Card } from '@/lib/cards/card';
import type { CardDraft } from '@/stores/draftStore';
import { freePlaces } from '@/stores/planStore';
import { saveCard } from '@/stores/saveCard';
import { useWalletStore, wallet } from '@/stores/walletStore';
import { BarcodePanel } from './BarcodePanel';
import { BasicsPanel } from './BasicsPanel';
import { ExpiryPanel } from './ExpiryPanel';
import { LeaveGuard } from './LeaveGuard';

function NotesField({ form }: { form: CardFormState }): ReactNode {
  return (
    <Field
      label="Notes"
      {...useTextField(form.control, 'notes')}
      multiline
      autoComplete="off"
      placeholder="Who gave it, where it works…"
    />
  );
}

/** Edits `card`, or without one adds a new card, starting from a scan's `draft` if there is one. */
export function CardForm({ card, draft }: { card?: Card; draft?: CardDraft | null }): ReactNode {
  const { primaryCurrency, defaultOffsets } = useWalletStore((state) => state.preferences);
  const [{ id, opened }] = useState(() => ({ id: card?.id ?? wallet().newId(), opened: card }));
  const source = opened ?? { currency: primaryCurrency, reminderOffsets: defaultOffsets, ...draft?.card };
  const form = useCardForm(source, typeof opened?.balanceMinor === 'number', draft?.warnings);
  const [photo, setPhoto] = useState<PhotoChoice>();
  const [saved, setSaved] = useState(false);

  const save = useAction(() =>
    form.handleSubmit(async (filled) => {
      if (saved) return;
      if (!opened && freePlaces() === 0) return router.navigate('/upgrade?then=form');
      await saveCard(id, opened, filled, photo);
      setSaved(true);
    })(),
  );

  // Leaving waits for the render in which the guard has let go.
  useEffect(() => {
    if (!saved) return;
    if (opened) goBack();
    else router.replace(`/card/${id}`);
  }, [saved, opened, id]);

  const footer = (
    <>
      <Note>{save.error}</Note>
      <Button icon="lock-closed" label="Save card" busy={save.busy || saved} onPress={save.run} />
    </>
  );
  return (
    <Screen header={<Header title={opened ? 'Edit card' : 'Add card'} />} footer={footer}>
      <BasicsPanel form={form} cardId={id} />
      <ExpiryPanel form={form} saved={card} />
      <BarcodePanel form={form} />
      <Panel>
        <NotesField form={form} />
        <PhotoField card={card} scanned={draft?.photo} value={photo} onChange={setPhoto} />
      </Panel>
      <LeaveGuard unsaved={!saved && (form.isDirty || photo !== undefined || Boolean(draft))} />
    </Screen>
  );
}
