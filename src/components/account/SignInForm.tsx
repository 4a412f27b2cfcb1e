import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Note } from '@/components/ui/Note';
import { SecretField } from '@/components/ui/SecretField';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { emailRule } from '@/lib/account/credentialRules';
import { requestCode, signInWithPassword } from '@/stores/signIn';

type Props = {
  email: string;
  /** Without it the address is fixed, as when signing in again. */
  onChangeEmail?: (email: string) => void;
  onCodeSent: (email: string) => void;
  onSignedIn?: () => void;
};

export function SignInForm({ email, onChangeEmail, onCodeSent, onSignedIn }: Props): ReactNode {
  const [withPassword, setWithPassword] = useState(false);
  const [password, setPassword] = useState('');
  const passwordField = useRef<TextInput>(null);
  const submit = useAction(async () => {
    if (!withPassword) return onCodeSent(await requestCode(email));
    await signInWithPassword(email, password);
    onSignedIn?.();
  });

  // The address is checked before anything else, so while it is malformed the error is about it.
  const malformed = !emailRule.safeParse(email).success;

  function switchMethod(): void {
    submit.clearError();
    setWithPassword(!withPassword);
  }

  return (
    <>
      <Field
        label="E-mail address"
        labelHidden
        raised
        placeholder="E-mail address"
        leading={<Icon name="mail-outline" color="muted" />}
        value={email}
        error={malformed ? submit.error : undefined}
        readOnly={!onChangeEmail}
        onChangeText={onChangeEmail}
        onChange={submit.clearError}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint={withPassword ? 'next' : 'send'}
        onSubmitEditing={() => (withPassword ? passwordField.current?.focus() : submit.run())}
      />
      {withPassword && (
        <>
          <SecretField
            ref={passwordField}
            label="Sign-in password"
            labelHidden
            raised
            placeholder="Sign-in password"
            leading={<Icon name="key-outline" color="muted" />}
            value={password}
            onChangeText={setPassword}
            onChange={submit.clearError}
            autoComplete="current-password"
            onSubmitEditing={() => submit.run()}
          />
          <Text variant="detail" color="muted">
            The one you set in Settings. Never type your vault passphrase here.
          </Text>
        </>
      )}
      {!malformed && <Note>{submit.error}</Note>}
      <Button
        icon="arrow-forward"
        label={withPassword ? 'Sign in' : 'Send me a code'}
        busy={submit.busy}
        onPress={submit.run}
      />
      <Button
        variant="link"
        label={withPassword ? 'Use a code instead' : 'Use a password instead'}
        onPress={switchMethod}
      />
    </>
  );
}
