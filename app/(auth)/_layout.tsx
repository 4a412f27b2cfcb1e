import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { PlainStack } from '@/components/app/Navigator';
import { useSessionStore, type Phase } from '@/stores/sessionStore';

const STEPS: [Phase, string][] = [
  ['signed-out', 'welcome'],
  ['vault-unknown', 'find-vault'],
  ['no-vault', 'create-vault'],
  ['sealed', 'unlock'],
];

/** Each phase on the way into the wallet allows exactly one screen. */
export default function AuthLayout(): ReactNode {
  const current = useSessionStore((state) => state.phase);
  if (!STEPS.some(([phase]) => phase === current)) return null;
  return (
    <PlainStack>
      {STEPS.map(([phase, name]) => (
        <Stack.Protected key={name} guard={phase === current}>
          <Stack.Screen name={name} />
        </Stack.Protected>
      ))}
    </PlainStack>
  );
}
