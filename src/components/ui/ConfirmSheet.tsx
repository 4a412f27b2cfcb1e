import type { ReactNode } from 'react';
import { useAction } from '@/hooks/useAction';
import { Button } from './Button';
import { Note } from './Note';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

type Props = Omit<SheetProps, 'children' | 'pinned'> & {
  message: string;
  confirmLabel: string;
  /** A failure is shown in the sheet, which stays open for another try. */
  onConfirm: () => Promise<unknown> | void;
  destructive?: boolean;
  children?: ReactNode;
};

export function ConfirmSheet({
  message,
  confirmLabel,
  onConfirm,
  destructive,
  children,
  onClose,
  ...sheet
}: Props): ReactNode {
  const confirm = useAction(onConfirm);
  function close(): void {
    confirm.clearError();
    onClose();
  }
  return (
    <Sheet {...sheet} onClose={close} pinned={confirm.busy}>
      <Text color="muted">{message}</Text>
      {children}
      <Note>{confirm.error}</Note>
      <Button
        label={confirmLabel}
        variant={destructive ? 'danger' : 'primary'}
        busy={confirm.busy}
        onPress={confirm.run}
      />
    </Sheet>
  );
}
