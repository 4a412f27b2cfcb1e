import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Barcode } from '@/components/card/Barcode';
import { Button } from '@/components/ui/Button';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Field, FieldFrame } from '@/components/ui/Field';
import { Panel } from '@/components/ui/Panel';
import { space } from '@/constants/theme';
import type { CardFormState } from '@/hooks/useCardForm';
import { useTextField } from '@/hooks/useTextField';
import { useColumnWidth } from '@/hooks/useTheme';
import { BARCODE_FORMATS, BARCODE_NAMES, fitBarcode, numberAsBarcode } from '@/lib/cards/barcode';
import { MAX_LENGTH } from '@/lib/cards/cardRules';
import { VERBATIM } from './BasicsPanel';

const PREVIEW_HEIGHT = 150;

export function BarcodePanel({ form }: { form: CardFormState }): ReactNode {
  const { control } = form;
  const field = useTextField(control, 'barcodeValue');
  const [chosen, cardNumber] = useWatch({ control, name: ['barcodeFormat', 'cardNumber'] });
  const width = useColumnWidth() - 4 * space.lg;
  const value = field.value.trim();
  const fitted = fitBarcode(value, chosen);
  return (
    <Panel>
      <Field
        label="Barcode value"
        {...field}
        {...VERBATIM}
        keyboardType="ascii-capable"
        autoCapitalize="none"
        warning={form.doubtAbout('barcodeValue')}
      />
      {value === '' && cardNumber.trim() !== '' && (
        <Button
          variant="outline"
          compact
          icon="barcode-outline"
          label="Use the card number"
          onPress={() => form.change({ barcodeValue: numberAsBarcode(cardNumber) })}
        />
      )}
      <FieldFrame label="Barcode format" warning={fitted.notice ?? form.doubtAbout('barcodeFormat')}>
        <ChipGroup role="radiogroup" label="Barcode format">
          {BARCODE_FORMATS.map((format) => (
            <Chip
              key={format}
              role="radio"
              label={BARCODE_NAMES[format]}
              checked={format === chosen}
              onPress={() => form.change({ barcodeFormat: format })}
            />
          ))}
        </ChipGroup>
      </FieldFrame>
      {fitted.barcodeFormat !== 'NONE' && value.length <= MAX_LENGTH.barcodeValue && (
        <Barcode card={{ ...fitted, cardNumber }} room={{ width, height: PREVIEW_HEIGHT }} />
      )}
    </Panel>
  );
}
