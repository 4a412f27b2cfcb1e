import { useState } from 'react';

export type Sheets<Name extends string> = {
  show: (name: Name) => void;
  close: () => void;
  propsOf: (name: Name) => { open: boolean; onClose: () => void };
};

/** Which of a screen's sheets is open. Showing one closes the other. */
export function useSheets<Name extends string>(): Sheets<Name> {
  const [shown, show] = useState<Name | null>(null);
  const close = (): void => show(null);
  return { show, close, propsOf: (name) => ({ open: shown === name, onClose: close }) };
}
