import type { ReactNode } from 'react';

export function ExportSheet(_: { open: boolean; onClose: () => void }): ReactNode {
  return null;
}
