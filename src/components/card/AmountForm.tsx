import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { growthOf, textStyles } from '@/components/ui/textStyles';
import { feel } from '@/device/haptics';
import { region } from '@/device/region';
import { useAction } from '@/hooks/useAction';
import { currencySymbol, parseAmount, plainAmount } from '@/lib/cards/money';
import { UserError } from '@/lib/userError';

type Props = {
  label: string;
  currency: string;
  shortcuts?: { label: string; minor: number }[];
  /** Why an amount will not do, shown as it is typed. */
  refusalOf?: (minor: number) => string | null;
  /** What saving would do. Before there is an amount, it gets none. */
  preview: (minor: number | undefined) => ReactNode;
  saveLabel: string;
  onSave: (minor: number, note: string) => Promise<void>;
};

/** Lies over the field. Unseen twins of the amount and the symbol put it just before the centred digits. */
function SymbolBefore({ amount, symbol }: { amount: string; symbol: string }): ReactNode {
  return (
    <View aria-hidden style={styles.over}>
      {[symbol, amount, symbol].map((text, index) => (
        <Text
          key={index}
          variant="screenTitle"
          color="muted"
          numberOfLines={1}
          style={index > 0 && styles.unseen}
        >
          {text}
        </Text>
      ))}
    </View>
  );
}

/** An amount with a note, as both Record spend and Set balance take it. */
export function AmountForm({
  label,
  currency,
  shortcuts,
  refusalOf,
  preview,
  saveLabel,
  onSave,
}: Props): ReactNode {
  const [text, setText] = useState('');
  const [note, setNote] = useState('');
  const { minor, error } = parseAmount(text, currency, region.decimalMark);
  // The form stays mounted during the closing animation, when the balance already includes `minor`.
  const [submittedPreview, setSubmittedPreview] = useState<ReactNode>(null);
  const isSubmitted = submittedPreview !== null;
  const save = useAction(async () => {
    if (isSubmitted) return;
    try {
      if (minor === undefined) throw new UserError(error);
      setSubmittedPreview(preview(minor));
      await onSave(minor, note);
      feel('Success');
    } catch (failure) {
      setSubmittedPreview(null);
      feel('Error');
      throw failure;
    }
  });
  // A 0 or a lone point is only the start of "0.50", so neither is refused until Save.
  const validationError = minor ? refusalOf?.(minor) : /[^\s.,]/.test(text) && error;
  const problem = isSubmitted ? null : (save.error ?? validationError);

  function change(next: string): void {
    setText(next);
    save.clearError();
  }

  const zero = plainAmount(0, currency);
  return (
    <>
      <Field
        label={label}
        labelHidden
        value={text}
        onChangeText={change}
        placeholder={zero}
        inputMode="decimal"
        autoComplete="off"
        autoFocus
        maxFontSizeMultiplier={growthOf('screenTitle')}
        onSubmitEditing={() => save.run()}
        error={problem || undefined}
        notesHidden
        trailing={<SymbolBefore amount={text || zero} symbol={currencySymbol(currency)} />}
        inputStyle={styles.amount}
      />
      {shortcuts && (
        <ChipGroup label="Shortcuts">
          {shortcuts.map((shortcut) => (
            <Chip
              key={shortcut.label}
              label={shortcut.label}
              onPress={() => change(plainAmount(shortcut.minor, currency))}
            />
          ))}
        </ChipGroup>
      )}
      <Field
        label="Note"
        labelHidden
        placeholder="Note (optional)"
        value={note}
        onChangeText={setNote}
        autoComplete="off"
        onSubmitEditing={() => save.run()}
      />
      <Text
        role={problem ? 'alert' : 'status'}
        aria-live="polite"
        variant="detail"
        color={problem ? 'danger' : 'muted'}
        centered
      >
        {problem || submittedPreview || preview(minor)}
      </Text>
      <Button label={saveLabel} onPress={save.run} />
    </>
  );
}

const styles = StyleSheet.create({
  amount: { ...textStyles.screenTitle, lineHeight: undefined, minHeight: 70, textAlign: 'center' },
  over: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  unseen: { opacity: 0, flexShrink: 0 },
});
