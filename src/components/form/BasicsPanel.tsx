import { useMemo, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { Field, SelectField } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Note } from '@/components/ui/Note';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import type { CardFormState } from '@/hooks/useCardForm';
import { useTextField } from '@/hooks/useTextField';
import { useLargeText } from '@/hooks/useTheme';
import { MAX_LENGTH } from '@/lib/cards/cardRules';
import { findByNumber } from '@/lib/cards/numbers';
import { useWalletStore } from '@/stores/walletStore';
import { CurrencySheet } from './CurrencySheet';

/** Keeps the keyboard from correcting, learning or offering what is typed. */
export const VERBATIM: TextInputProps & { style?: undefined } = {
  autoCorrect: false,
  spellCheck: false,
  autoComplete: 'off',
  importantForAutofill: 'no',
};

const COUNTER_FROM = 45;

export function BasicsPanel({ form, cardId }: { form: CardFormState; cardId: string }): ReactNode {
  const { control, doubtAbout } = form;
  const retailer = useTextField(control, 'retailer');
  const number = useTextField(control, 'cardNumber');
  const pin = useTextField(control, 'pin');
  const balance = useTextField(control, 'balance');
  const [currency, barcodeValue] = useWatch({ control, name: ['currency', 'barcodeValue'] });
  const [pickingCurrency, setPickingCurrency] = useState(false);
  // Most numbers and PINs are digits, but some have letters, which a digit keypad cannot type.
  const [letters, setLetters] = useState(/[^\d ]/.test(number.value + pin.value));
  const codeKeys = {
    ...VERBATIM,
    inputMode: letters ? 'text' : 'numeric',
    autoCapitalize: 'characters',
  } as const;

  const cards = useWalletStore((state) => state.cards);
  const typedNumber = number.value.trim() || barcodeValue;
  const twin = useMemo(
    () =>
      findByNumber(
        cards.filter(({ id }) => id !== cardId),
        typedNumber,
      ),
    [cards, cardId, typedNumber],
  );

  const length = [...retailer.value].length;
  const abreast = !useLargeText();
  const narrow = { notesHidden: abreast, style: abreast ? styles.third : styles.whole };
  return (
    <Panel>
      <Field
        label="Retailer"
        {...retailer}
        warning={doubtAbout('retailer')}
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('cardNumber')}
        trailing={
          length >= COUNTER_FROM && (
            <Text
              variant="caption"
              color={length > MAX_LENGTH.retailer ? 'danger' : 'muted'}
              style={styles.counter}
            >
              {length}/{MAX_LENGTH.retailer}
            </Text>
          )
        }
      />
      <Field
        label="Card number"
        {...number}
        {...codeKeys}
        warning={
          twin ? `This number is already in your wallet, under ${twin.retailer}.` : doubtAbout('cardNumber')
        }
        trailing={
          <IconButton
            icon={letters ? 'keypad-outline' : 'text-outline'}
            color="brand"
            size={20}
            label={letters ? 'Type digits' : 'Type letters'}
            onPress={() => setLetters(!letters)}
          />
        }
      />
      <View style={styles.group}>
        <View style={styles.line}>
          <Field label="PIN" {...pin} {...codeKeys} warning={doubtAbout('pin')} {...narrow} />
          <Field
            label="Balance"
            {...balance}
            {...VERBATIM}
            inputMode="decimal"
            warning={doubtAbout('balance')}
            {...narrow}
          />
          <SelectField
            label="Currency"
            value={currency}
            warning={doubtAbout('currency')}
            {...narrow}
            onPress={() => setPickingCurrency(true)}
          />
        </View>
        {abreast && (
          <>
            <Note>{pin.error}</Note>
            <Note>{balance.error}</Note>
            {(['pin', 'balance', 'currency'] as const).map((field) => (
              <Note key={field} tone="warning">
                {doubtAbout(field)}
              </Note>
            ))}
          </>
        )}
      </View>
      <CurrencySheet
        open={pickingCurrency}
        onClose={() => setPickingCurrency(false)}
        title="Card currency"
        value={currency}
        onPick={(code) => form.change({ currency: code })}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: space.base },
  third: { flexGrow: 1, flexBasis: 90 },
  whole: { width: '100%' },
  counter: { paddingRight: space.md },
});
