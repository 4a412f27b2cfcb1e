// Shares no layout or font with the tuning set. Score it, but change no rule because of one of its pictures.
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

export const HELD_OUT_SET: SampleSet = {
  firstSeed: 100_000,
  textFonts: ['Inter', 'Carlito', 'Cabin', 'Karla', 'Manrope', 'Caladea', 'Cantarell'],
  codeFonts: [
    'JetBrains Mono',
    'Hack',
    'Courier Prime',
    'Anonymous Pro',
    'Noto Sans Mono',
    'Inter',
    'Liberation Sans Narrow',
    'Manrope',
    'Carlito',
  ],
  brandFonts: [
    'EB Garamond',
    'League Spartan',
    'Vollkorn',
    'Comfortaa',
    'C059',
    'Inter Display',
    'DejaVu Serif',
  ],
  layouts: [
    {
      material: 'plastic',
      size: [860, 540],
      draw: (card) => [
        block('small', card.terms),
        row(labelBefore(card.number, 'code panel')),
        row(card.barcode, column(labelBefore(card.pin), labelAbove(card.amount, 'large'))),
        block('band row', block('brand', card.retailer), labelAbove(card.expiry, 'bold')),
      ],
    },
    {
      material: 'plastic',
      size: [860, 540],
      draw: (card) => [
        row(column(block('brand narrow', card.retailer), text(card.title)), card.barcode),
        block('code wide', card.number.text),
        row(labelAbove(card.expiry), labelAbove(card.amount), labelAbove(card.pin)),
        block('small', card.references.join(' / ')),
        block('stripe', ' '),
      ],
    },
    {
      material: 'plastic',
      size: [540, 860],
      draw: (card) => [
        centred(card.barcode, labelAbove(card.number), labelBefore(card.pin, 'code panel')),
        block('label', `${card.deadline} ${card.terms}`),
        centred(block('huge', card.amount.text), block('brand', card.retailer)),
      ],
    },
    {
      material: 'paper',
      size: [980, 520],
      draw: (card) => [
        row(
          column(
            block('brand narrow', card.retailer),
            text(card.greeting),
            block('huge', card.amount.text),
            ...card.references.map((line) => block('label', line)),
          ),
          block(
            'framed column',
            block('bold', card.title),
            card.barcode,
            labelBelow(card.number),
            labelBelow(card.pin),
            labelBelow(card.expiry, 'bold'),
          ),
        ),
        block('small', card.terms),
      ],
    },
    {
      material: 'paper',
      size: [660, 900],
      draw: (card) => [
        row(block('brand', card.retailer), block('label', card.site)),
        block('large', card.greeting),
        text(`${card.gift} ${card.deadline}`),
        block('framed column', labelOpposite(card.number), labelOpposite(card.pin), centred(card.barcode)),
        block('small', card.terms, ' ', card.references.join('. ')),
      ],
    },
    {
      material: 'screen',
      size: [560, 1212],
      draw: (card) => [
        block(
          'band column',
          row(block('bold', card.retailer), labelAbove(card.amount, 'large')),
          block('large', card.title),
          labelAbove(card.number),
          row(labelAbove(card.expiry, 'bold'), labelAbove(card.pin, 'bold')),
          centred(card.barcode),
        ),
        ...card.references.map((line) => block('ruled', line)),
        block('label', card.terms),
      ],
    },
    {
      material: 'screen',
      size: [560, 1212],
      draw: (card) => [
        centred(
          block('brand', card.retailer),
          block('large', card.greeting),
          block('huge', card.amount.text),
          text(card.title),
        ),
        ...card.references.map(text),
        block(
          'framed column',
          labelBefore(card.number, 'bold'),
          labelBefore(card.pin, 'bold'),
          labelBefore(card.expiry, 'bold'),
        ),
        centred(card.barcode, block('small', card.terms)),
      ],
    },
  ],
};
