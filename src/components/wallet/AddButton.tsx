import { useState, type ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { Divided } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { startAdding, type WayToAdd } from '@/hooks/navigation';
import { usePlan } from '@/hooks/usePlan';
import { NEARLY_FULL } from '@/lib/billing/plan';
import { counted } from '@/lib/words';

export function AddButton(): ReactNode {
  const [open, setOpen] = useState(false);
  const { plan, places, cardCount } = usePlan();
  const subject =
    plan !== 'unlimited' && cardCount >= NEARLY_FULL
      ? `${counted(places, 'place')} left on the free plan`
      : undefined;

  function choose(way: WayToAdd): void {
    setOpen(false);
    startAdding(way);
  }

  return (
    <>
      <IconButton
        variant="brand"
        icon="add"
        size={26}
        label="Add card"
        onPress={() => (places > 0 ? setOpen(true) : startAdding('hand'))}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title="Add a card" subject={subject}>
        <Divided>
          <Row
            icon="scan-outline"
            title="Scan"
            subtitle="Point the camera at a card or voucher"
            onPress={() => choose('scan')}
          />
          <Row
            icon="image-outline"
            title="Choose a photo"
            subtitle="A picture or screenshot from your library"
            onPress={() => choose('photo')}
          />
          <Row
            icon="create-outline"
            title="Add by hand"
            subtitle="Type the details yourself"
            onPress={() => choose('hand')}
          />
        </Divided>
      </Sheet>
    </>
  );
}
