import type { ReactNode } from 'react';
import { Intro } from '@/components/account/Intro';
import { NewPassphraseFields } from '@/components/account/NewPassphraseFields';
import { SwitchAccount } from '@/components/account/SignOutSheet';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useNewPassphrase } from '@/hooks/useNewPassphrase';
import { createVault } from '@/stores/passphrase';

export default function CreateVaultScreen(): ReactNode {
  const { control, submit } = useNewPassphrase(createVault);
  return (
    <Screen
      footer={<Button icon="shield-checkmark" label="Create vault" busy={submit.busy} onPress={submit.run} />}
    >
      <Intro icon="lock-closed" title={'Create your\nvault passphrase'}>
        It encrypts your cards on this device and never leaves it.
      </Intro>
      <NewPassphraseFields label="Passphrase" control={control} submit={submit} />
      <SwitchAccount />
    </Screen>
  );
}
