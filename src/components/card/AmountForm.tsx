import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { space, typeScale } from '@/constants/theme';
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
  const save = useAction(async () => {
    try {
      if (minor === undefined) throw new UserError(error);
      await onSave(minor, note);
      feel('Success');
    } catch (failure) {
      feel('Error');
      throw failure;
    }
  });
  // A 0 or a lone point is only the start of "0.50", so neither is refused until Save.
  const problem = save.error ?? (minor ? refusalOf?.(minor) : /[^\s.,]/.test(text) && error);

  function change(next: string): void {
    setText(next);
    save.clearError();
  }

  const symbol = currencySymbol(currency);
  return (
    <>
      <Field
        label={label}
        labelHidden
        value={text}
        onChangeText={change}
        placeholder={plainAmount(0, currency)}
        inputMode="decimal"
        autoComplete="off"
        autoFocus
        maxFontSizeMultiplier={1.25}
        onSubmitEditing={() => save.run()}
        error={problem || undefined}
        notesHidden
        leading={
          <Text variant="sheetTitle" color="muted">
            {symbol}
          </Text>
        }
        trailing={
          <Text variant="sheetTitle" aria-hidden style={styles.counterweight}>
            {symbol}
          </Text>
        }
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
        {problem || preview(minor)}
      </Text>
      <Button label={saveLabel} onPress={save.run} />
    </>
  );
}

const styles = StyleSheet.create({
  amount: { minHeight: 70, fontSize: typeScale.screenTitle.fontSize, fontWeight: '800', textAlign: 'center' },
  // An unseen twin of the symbol keeps the amount in the middle.
  counterweight: { opacity: 0, paddingRight: space.md },
});
