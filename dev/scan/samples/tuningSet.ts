// The samples to look at and tune on.
import {
  block,
  centred,
  column,
  labelAbove,
  labelBefore,
  labelBelow,
  labelOpposite,
  row,
  text,
  type SampleSet,
} from './parts';

export const TUNING_SET: SampleSet = {
  firstSeed: 1,
  textFonts: [
    'Roboto',
    'Liberation Sans',
    'Open Sans',
    'Lato',
    'DejaVu Sans',
    'Liberation Serif',
    'URW Gothic',
  ],
  codeFonts: [
    'DejaVu Sans Mono',
    'Liberation Mono',
    'OCR B',
    'Inconsolata',
    'Fira Code',
    'Nimbus Mono PS',
    'Roboto Condensed',
    'Open Sans',
    'Lato',
  ],
  brandFonts: [
    'Roboto Slab',
    'URW Bookman',
    'Open Sans Condensed',
    'P052',
    'Quicksand',
    'Lato',
    'URW Gothic',
    'Lobster Two',
  ],
  layouts: [
    {
      material: 'plastic',
      size: [860, 540],
      draw: (card) => [
        block('stripe', ' '),
        row(block('brand', card.retailer), block('large', card.amount.text)),
        block('small', card.terms),
        row(
          column(card.barcode, labelAbove(card.number)),
          column(labelAbove(card.pin, 'code panel'), labelAbove(card.expiry, 'bold')),
        ),
        block('small', card.references.join(' · ')),
      ],
    },
    {
      material: 'plastic',
      size: [860, 540],
      draw: (card) => [
        row(block('large', card.title), block('large', card.amount.text)),
        centred(card.barcode, block('code', card.number.text)),
        row(labelBefore(card.pin, 'code panel'), labelBefore(card.expiry, 'bold')),
        block('small', card.terms),
        block('brand', card.retailer),
      ],
    },
    {
      material: 'plastic',
      size: [540, 860],
      draw: (card) => [
        block('brand band', card.retailer),
        block('huge', card.amount.text),
        labelBelow(card.number),
        row(labelBelow(card.pin), labelBelow(card.expiry, 'bold')),
        card.barcode,
        block('small', card.terms),
      ],
    },
    {
      material: 'paper',
      size: [940, 560],
      draw: (card) => [
        centred(block('huge', card.title), block('brand', card.retailer), text(card.greeting)),
        row(
          column(
            labelBefore(card.amount, 'large'),
            labelAbove(card.number),
            labelBefore(card.pin),
            labelBefore(card.expiry, ''),
          ),
          card.barcode,
        ),
        block('small', card.references.join(' – ')),
      ],
    },
    {
      material: 'paper',
      size: [520, 860],
      draw: (card) => [
        block(
          'till column',
          centred(block('large', card.retailer), ...card.references.map(text), block('bold', card.title)),
          labelOpposite(card.amount),
          labelOpposite(card.pin),
          labelOpposite(card.expiry),
          centred(labelAbove(card.number), card.barcode, block('small', card.terms)),
        ),
      ],
    },
    {
      material: 'screen',
      size: [560, 1212],
      draw: (card) => [
        block('bold', card.greeting),
        block('label', `no-reply@${card.site}`),
        block('brand band', card.retailer),
        text(card.gift),
        centred(labelAbove(card.number, 'code panel'), labelAbove(card.pin), card.barcode),
        text(card.deadline),
        ...card.references.map(text),
        block('small', card.terms),
      ],
    },
    {
      material: 'screen',
      size: [560, 1212],
      draw: (card) => [
        block('large', `${card.retailer} ${card.title}`),
        text(card.greeting),
        ...[card.amount, card.number, card.pin, card.expiry].map((field) => labelOpposite(field)),
        ...card.references.map(text),
        centred(card.barcode),
        block('small', card.terms),
      ],
    },
  ],
};
