import type { ReactNode } from 'react';

export default function RemindersScreen(): ReactNode {
  return null;
}
