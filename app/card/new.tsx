import { useEffect, useState, type ReactNode } from 'react';
import { CardForm } from '@/components/form/CardForm';
import { useDraftStore } from '@/stores/draftStore';

export default function NewCardScreen(): ReactNode {
  const [draft] = useState(useDraftStore.getState().draft);
  useEffect(() => useDraftStore.setState({ draft: null }), []);
  return <CardForm draft={draft} />;
}
