import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Scanner } from '@/components/scan/Scanner';

export default function ScanScreen(): ReactNode {
  const { source } = useLocalSearchParams<{ source?: 'library' }>();
  return <Scanner opensLibrary={source === 'library'} />;
}
