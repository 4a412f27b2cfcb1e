import { useMemo, type ReactNode } from 'react';
import { CurrencySheet } from '@/components/form/CurrencySheet';
import { IconButton } from '@/components/ui/IconButton';
import { Divided, RowPanel } from '@/components/ui/Panel';
import { Row, SwitchRow } from '@/components/ui/Row';
import type { ImportChoice } from '@/hooks/useImportChoice';
import type { Draft } from '@/hooks/useImportFile';
import { useSheets } from '@/hooks/useSheets';
import { offsetsText } from '@/lib/reminders/wording';
import type { PreferencesOffer } from '@/lib/transfer/preview';
import { shortened } from '@/lib/transfer/reading';
import { columnsOf, guessRoles } from '@/lib/transfer/sheet/columns';
import type { Corrections } from '@/lib/transfer/sheet/readSheet';
import type { Table } from '@/lib/transfer/sheet/table';
import { listed } from '@/lib/words';
import { useWalletStore } from '@/stores/walletStore';
import { ColumnsSheet } from './ColumnsSheet';
import { FILE_KINDS } from './fileKinds';

type OnCorrect = (changes: Corrections) => void;

const MOST_NAMED_COLUMNS = 3;

function TableRows({
  table,
  corrections,
  onCorrect,
}: {
  table: Table;
  corrections: Corrections;
  onCorrect: OnCorrect;
}): ReactNode {
  const sheets = useSheets<'columns' | 'currency'>();
  const primaryCurrency = useWalletStore((state) => state.preferences.primaryCurrency);
  const { columns, guessed } = useMemo(
    () => ({ columns: columnsOf(table), guessed: guessRoles(table) }),
    [table],
  );
  const { roles = guessed, currency = primaryCurrency } = corrections;
  const unused = columns.filter(({ index }) => roles[index] === null).map(({ name }) => shortened(name));
  const unusedText =
    unused.length > MOST_NAMED_COLUMNS ? `${unused.length} of ${columns.length}` : listed(unused);
  return (
    <>
      <Divided>
        <Row
          icon="swap-horizontal"
          title="Columns"
          subtitle={unused.length > 0 ? `Not imported: ${unusedText}` : 'Every column is imported'}
          onPress={() => sheets.show('columns')}
        />
        {!table.exact && (
          <Row
            icon="cash-outline"
            title="Currency"
            subtitle={`${currency} where the file names none`}
            onPress={() => sheets.show('currency')}
          />
        )}
      </Divided>
      <ColumnsSheet
        {...sheets.propsOf('columns')}
        columns={columns}
        roles={roles}
        onChange={(next) => onCorrect({ roles: next })}
      />
      <CurrencySheet
        {...sheets.propsOf('currency')}
        title="Currency"
        subject="For amounts that have no sign or code in the file."
        value={currency}
        onPick={(code) => onCorrect({ currency: code })}
      />
    </>
  );
}

function offerText({ changes: { primaryCurrency, defaultOffsets }, overrules }: PreferencesOffer): string {
  return [
    primaryCurrency && `Totals in ${primaryCurrency}.`,
    defaultOffsets &&
      (defaultOffsets.length > 0
        ? `Reminders ${offsetsText(defaultOffsets)} before by default.`
        : 'No reminders by default.'),
    overrules && 'Replaces what you chose in Settings.',
  ]
    .filter(Boolean)
    .join(' ');
}

type Props = { draft: Draft; choice: ImportChoice; onCorrect: OnCorrect; onDiscard: () => void };

/** The chosen file, and how it is read. */
export function FilePanel({
  draft: { name, file, corrections },
  choice,
  onCorrect,
  onDiscard,
}: Props): ReactNode {
  const { icon, title } = FILE_KINDS[file.kind];
  return (
    <RowPanel>
      <Row
        icon={icon}
        title={shortened(name)}
        subtitle={title}
        trailing={<IconButton icon="close" label="Choose another file" onPress={onDiscard} />}
      />
      {file.kind === 'sheet' && (
        <TableRows table={file.table} corrections={corrections} onCorrect={onCorrect} />
      )}
      {choice.preferences && (
        <SwitchRow
          icon="options-outline"
          title="Restore preferences"
          subtitle={offerText(choice.preferences)}
          on={choice.preferences.wanted}
          onChange={choice.wantPreferences}
        />
      )}
    </RowPanel>
  );
}
