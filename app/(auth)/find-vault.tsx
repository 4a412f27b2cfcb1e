import type { ReactNode } from 'react';
import { Intro } from '@/components/account/Intro';
import { SwitchAccount } from '@/components/account/SignOutSheet';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useLoaded } from '@/hooks/useLoaded';
import { findVault } from '@/stores/signIn';

export default function FindVaultScreen(): ReactNode {
  const { error, reload } = useLoaded(findVault);
  return (
    <Screen footer={<Button icon="refresh" label="Try again" busy={!error} onPress={reload} />}>
      <Intro icon="cloud" title="Looking for your vault">
        You are signed in. Spendby has to ask the server whether you already have a vault.
      </Intro>
      {error && <Banner tone="warning" message={error} />}
      <SwitchAccount />
    </Screen>
  );
}
