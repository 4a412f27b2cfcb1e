import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import type { FieldProps } from '@/components/ui/Field';
import { SecretField } from '@/components/ui/SecretField';
import { Sheet, type Openable } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';

type FormProps = {
  message: string;
  field: Pick<FieldProps, 'label' | 'autoComplete'>;
  submitLabel: string;
  onSubmit: (secret: string) => Promise<void>;
};

function SecretForm({ message, field, submitLabel, onSubmit }: FormProps): ReactNode {
  const [secret, setSecret] = useState('');
  const submit = useAction(() => onSubmit(secret));
  return (
    <>
      <Text color="muted">{message}</Text>
      <SecretField
        {...field}
        value={secret}
        onChangeText={setSecret}
        onChange={submit.clearError}
        error={submit.error}
        onSubmitEditing={() => submit.run()}
      />
      <Button label={submitLabel} busy={submit.busy} onPress={submit.run} />
    </>
  );
}

/** Asks for one passphrase or password, and closes once `onSubmit` has accepted it. */
export function SecretSheet({
  open,
  onClose,
  title,
  onSubmit,
  ...form
}: Openable & FormProps & { title: string }): ReactNode {
  return (
    <Sheet open={open} onClose={onClose} title={title}>
      <SecretForm {...form} onSubmit={(secret) => onSubmit(secret).then(onClose)} />
    </Sheet>
  );
}
