import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Header } from '@/components/ui/Header';
import { Note } from '@/components/ui/Note';
import { Panel } from '@/components/ui/Panel';
import { Screen } from '@/components/ui/Screen';
import { Strong } from '@/components/ui/Text';
import { onBackRequest } from '@/device/backRequest';
import { useAction } from '@/hooks/useAction';
import { useCountdown } from '@/hooks/useCountdown';
import { codeIn, codeRule } from '@/lib/account/credentialRules';
import { requestCode, signInWithCode } from '@/stores/signIn';
import { toast } from '@/stores/toastStore';
import { Intro } from './Intro';

// Auth sends an address one mail a minute.
const RESEND_AFTER_SECONDS = 60;

type Props = { email: string; onBack: () => void; onSignedIn?: () => void };

export function CodeScreen({ email, onBack, onSignedIn }: Props): ReactNode {
  const [code, setCode] = useState('');
  const [wait, restartWait] = useCountdown(RESEND_AFTER_SECONDS);
  useEffect(() => onBackRequest(onBack), [onBack]);

  const verify = useAction(async (digits: string) => {
    await signInWithCode(email, digits);
    onSignedIn?.();
  });
  const resend = useAction(async () => {
    await requestCode(email);
    restartWait();
    change('');
    toast('A new code is on its way.');
  });

  function change(text: string): void {
    const digits = codeIn(text);
    setCode(digits);
    verify.clearError();
    // Servers differ in the length of their codes, so only one that arrives in a single piece is known to be whole.
    const arrivedWhole = !code.startsWith(digits.slice(0, -1)) && codeRule.safeParse(digits).success;
    if (arrivedWhole) void verify.run(digits);
  }

  return (
    <Screen
      header={<Header title="Sign in" onBack={onBack} />}
      footer={
        <Button icon="arrow-forward" label="Continue" busy={verify.busy} onPress={() => verify.run(code)} />
      }
    >
      <Intro icon="mail" title="Check your e-mail">
        We sent a code to <Strong>{email}</Strong>. If it is not there in a minute, look in your spam folder.
      </Intro>
      <Panel>
        <Field
          label="One-time code"
          value={code}
          onChangeText={change}
          error={verify.error}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          onSubmitEditing={() => verify.run(code)}
          inputStyle={styles.code}
        />
      </Panel>
      <Note>{resend.error}</Note>
      <Button
        variant="link"
        label={wait > 0 ? `Send a new code in ${wait} s` : 'Send a new code'}
        disabled={wait > 0}
        busy={resend.busy}
        onPress={resend.run}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 28, fontWeight: '800', letterSpacing: 6, textAlign: 'center' },
});
