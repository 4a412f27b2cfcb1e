import type { ReactNode } from 'react';
import { Monogram } from '@/components/card/CardSurface';
import { balanceText, expiryText } from '@/components/card/cardWords';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { useDateFormat, useToday } from '@/hooks/useDates';
import { lastDigits, numberOf } from '@/lib/cards/numbers';
import type { FoundCard, Problem } from '@/lib/transfer/reading';

type CardProps = { card: FoundCard; tick?: { on: boolean; toggle: (card: FoundCard) => void } };

export function FoundCardRow({ card, tick }: CardProps): ReactNode {
  const today = useToday();
  const format = useDateFormat();
  const which = card.archived ? 'Archived' : `•••• ${lastDigits(numberOf(card))}`;
  const expiry = expiryText(card.expiresOn, today, (date) => format(date, { year: true }));
  const row = {
    leading: <Monogram retailer={card.retailer} />,
    title: card.retailer,
    subtitle: `${balanceText(card)} · ${which}\n${expiry}`,
  };
  if (!tick) return <Row {...row} />;
  return (
    <Row
      {...row}
      role="checkbox"
      aria-checked={tick.on}
      onPress={() => tick.toggle(card)}
      trailing={
        <Icon name={tick.on ? 'checkbox' : 'square-outline'} size={22} color={tick.on ? 'brand' : 'muted'} />
      }
    />
  );
}

export function ProblemRow({
  problem: { row, retailer, message, leftOut },
}: {
  problem: Problem;
}): ReactNode {
  const place = [row && `Row ${row}`, retailer].filter(Boolean).join(' · ');
  return (
    <Row
      leading={<IconTile icon={leftOut ? 'close' : 'information'} tone={leftOut ? 'danger' : 'brand'} />}
      title={place || 'Columns'}
      subtitle={leftOut && place ? `Left out. ${message}` : message}
    />
  );
}
