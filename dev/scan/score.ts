import {
  DOUBTFUL_BELOW,
  type ScanField,
  type ScanResult,
} from '../../supabase/functions/_shared/scanContract';

/** A row of truth.json. `locale` is that of the phone that scans the card. */
export type Truth = Omit<ScanResult, 'confidences'> & { file: string; locale?: string };

export type Outcome = {
  file: string;
  field: ScanField;
  expected: unknown;
  got: unknown;
  isRight: boolean;
  isHighlighted: boolean;
};

const FIELDS: ScanField[] = [
  'retailer',
  'cardNumber',
  'pin',
  'barcodeValue',
  'balanceMinor',
  'currency',
  'expiresOn',
];

/** One outcome for each field that is printed or was returned. Only a retailer's letter case may differ. */
export function outcomesOf(truth: Truth, result: ScanResult): Outcome[] {
  return FIELDS.filter((field) => truth[field] !== null || result[field] !== null).map((field) => ({
    file: truth.file,
    field,
    expected: truth[field],
    got: result[field],
    isRight:
      field === 'retailer'
        ? truth.retailer?.toUpperCase() === result.retailer?.toUpperCase()
        : truth[field] === result[field] &&
          (field !== 'barcodeValue' || truth.barcodeFormat === result.barcodeFormat),
    isHighlighted: (result.confidences[field] ?? 1) < DOUBTFUL_BELOW,
  }));
}

const share = (part: number, whole: number): string =>
  `${part}/${whole} (${((100 * part) / whole).toFixed(1)}%)`;

function tally(outcomes: Outcome[]): Record<string, string> {
  const printed = outcomes.filter(({ expected }) => expected !== null).length;
  const count = (test: (outcome: Outcome) => boolean): string => share(outcomes.filter(test).length, printed);
  return {
    right: count(({ isRight }) => isRight),
    // A value for a field that the card does not have counts here too.
    'wrong, no highlight': count(
      ({ isRight, got, isHighlighted }) => !isRight && got !== null && !isHighlighted,
    ),
    'right, but highlighted': count(({ isRight, isHighlighted }) => isRight && isHighlighted),
  };
}

export function printScore(outcomes: Outcome[]): void {
  const rows = FIELDS.map((name) => [name, tally(outcomes.filter(({ field }) => field === name))]);
  console.table(Object.fromEntries([...rows, ['all', tally(outcomes)]]));
  const cardsAmong = (some: Outcome[]): number => new Set(some.map(({ file }) => file)).size;
  const [all, flawed] = [cardsAmong(outcomes), cardsAmong(outcomes.filter(({ isRight }) => !isRight))];
  console.log(`Fully right cards: ${share(all - flawed, all)}`);
}
