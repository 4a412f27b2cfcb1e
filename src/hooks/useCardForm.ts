import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, useFormState, type UseFormReturn } from 'react-hook-form';
import { region } from '@/device/region';
import {
  cardFormRules,
  formValuesOf,
  type CardFormField,
  type CardFormSource,
  type CardFormValues,
  type FilledCard,
} from '@/lib/cards/cardForm';
import type { CardDraft } from '@/stores/draftStore';

type Form = UseFormReturn<CardFormValues, unknown, FilledCard>;

export type CardFormState = Pick<Form, 'control' | 'handleSubmit' | 'setFocus'> & {
  change: (changes: Partial<CardFormValues>) => void;
  isDirty: boolean;
  /** A scan's doubt about a field, until the user changes that field. */
  doubtAbout: (field: CardFormField) => string | undefined;
};

export function useCardForm(
  source: CardFormSource,
  hasBalance: boolean,
  doubts: CardDraft['warnings'] = {},
): CardFormState {
  const { control, handleSubmit, setFocus, setValue, subscribe, trigger } = useForm<
    CardFormValues,
    unknown,
    FilledCard
  >({
    resolver: zodResolver(cardFormRules(region.decimalMark, hasBalance)),
    defaultValues: formValuesOf(source),
  });
  const { isDirty, isSubmitted, dirtyFields } = useFormState({ control });

  // One field's error can be cured in another (a barcode for a missing number, a currency for an amount).
  useEffect(() => {
    if (!isSubmitted) return;
    let checked = '';
    return subscribe({
      formState: { values: true },
      callback({ values }) {
        if (JSON.stringify(values) === checked) return;
        checked = JSON.stringify(values);
        void trigger();
      },
    });
  }, [isSubmitted, subscribe, trigger]);

  return {
    control,
    handleSubmit,
    setFocus,
    isDirty,
    doubtAbout: (field) => (dirtyFields[field] ? undefined : doubts[field]),
    change(changes) {
      for (const [field, value] of Object.entries(changes))
        setValue(field as CardFormField, value, { shouldDirty: true });
    },
  };
}
