import { useState, type ReactNode } from 'react';
import { ForgotPassphrase } from '@/components/account/ForgotPassphrase';
import { NewPassphraseFields } from '@/components/account/NewPassphraseFields';
import { PassphraseChanged } from '@/components/account/PassphraseChanged';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Panel } from '@/components/ui/Panel';
import { Screen } from '@/components/ui/Screen';
import { SecretField } from '@/components/ui/SecretField';
import { useNewPassphrase } from '@/hooks/useNewPassphrase';
import { changePassphrase, WrongPassphraseError } from '@/stores/passphrase';

export default function ChangePassphraseScreen(): ReactNode {
  const [current, setCurrent] = useState<{ value: string; error?: string }>({ value: '' });
  const [changed, setChanged] = useState(false);
  const { control, submit } = useNewPassphrase(async (next) => {
    try {
      await changePassphrase(current.value, next);
      setChanged(true);
    } catch (error) {
      if (!(error instanceof WrongPassphraseError)) throw error;
      setCurrent({ ...current, error: error.message });
    }
  });

  const footer = !changed && (
    <Button icon="key" label="Change passphrase" busy={submit.busy} onPress={submit.run} />
  );
  return (
    <Screen header={<Header title="Vault passphrase" />} footer={footer}>
      {changed ? (
        <PassphraseChanged />
      ) : (
        <>
          <Panel>
            <SecretField
              label="Current passphrase"
              {...current}
              onChangeText={(value) => setCurrent({ value })}
            />
          </Panel>
          <NewPassphraseFields label="New passphrase" control={control} submit={submit} />
          <ForgotPassphrase />
        </>
      )}
    </Screen>
  );
}
