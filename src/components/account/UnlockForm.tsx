import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Panel } from '@/components/ui/Panel';
import { Screen } from '@/components/ui/Screen';
import { SecretField } from '@/components/ui/SecretField';
import { Strong } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { unlock } from '@/stores/passphrase';
import { useSessionStore } from '@/stores/sessionStore';
import { ForgotPassphrase } from './ForgotPassphrase';
import { Intro } from './Intro';

type Props = { title: string; autoFocus?: boolean; children?: ReactNode };

export function UnlockForm({ title, autoFocus, children }: Props): ReactNode {
  const email = useSessionStore((state) => state.account?.email);
  const [passphrase, setPassphrase] = useState('');
  const submit = useAction(() => unlock(passphrase));
  return (
    <Screen footer={<Button icon="lock-open" label="Unlock" busy={submit.busy} onPress={submit.run} />}>
      <Intro icon="lock-closed" title={title}>
        Enter the vault passphrase for <Strong>{email}</Strong>. It never leaves this device.
      </Intro>
      <Panel>
        <SecretField
          label="Vault passphrase"
          value={passphrase}
          onChangeText={setPassphrase}
          onChange={submit.clearError}
          error={submit.error}
          autoFocus={autoFocus}
          onSubmitEditing={() => submit.run()}
        />
      </Panel>
      <ForgotPassphrase />
      {children}
    </Screen>
  );
}
