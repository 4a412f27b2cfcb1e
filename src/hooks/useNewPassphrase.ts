import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import { newPassphraseRules, type NewPassphrase } from '@/lib/account/credentialRules';
import { useAction, type Action } from './useAction';

/** The form in which a passphrase is chosen. `adopt` gets it once it has passed the rules. */
export function useNewPassphrase(adopt: (passphrase: string) => Promise<void>): {
  control: Control<NewPassphrase>;
  submit: Action<[]>;
} {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(newPassphraseRules),
    defaultValues: { passphrase: '', repeated: '' },
  });
  return { control, submit: useAction(() => handleSubmit(({ passphrase }) => adopt(passphrase))()) };
}
