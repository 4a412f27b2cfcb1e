import type { ReactNode } from 'react';

export default function ScanScreen(): ReactNode {
  return null;
}
