import { useState, type ReactNode } from 'react';
import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';

/** Autofill is off unless asked for: a password manager must never offer the passphrase where the password goes. */
export function SecretField(props: FieldProps): ReactNode {
  const [shown, setShown] = useState(false);
  return (
    <Field
      secureTextEntry={!shown}
      // This keyboardType disables iOS smart punctuation, which would rewrite quotes and dashes in visible text.
      keyboardType="ascii-capable"
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      autoComplete="off"
      trailing={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={shown ? 'Hide what I typed' : 'Show what I typed'}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
