import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Icon } from '@/components/ui/Icon';
import { Note } from '@/components/ui/Note';
import { Panel } from '@/components/ui/Panel';
import { SecretField } from '@/components/ui/SecretField';
import { space } from '@/constants/theme';
import type { Action } from '@/hooks/useAction';
import { useTextField } from '@/hooks/useTextField';
import { newPassphraseRules, type NewPassphrase } from '@/lib/account/credentialRules';
import { StrengthMeter } from './StrengthMeter';

type Props = { label: string; control: Control<NewPassphrase>; submit: Action<[]> };

export function NewPassphraseFields({ label, control, submit }: Props): ReactNode {
  const passphrase = useTextField(control, 'passphrase');
  const repeated = useTextField(control, 'repeated');
  const agreed = newPassphraseRules.safeParse({
    passphrase: passphrase.value,
    repeated: repeated.value,
  }).success;
  const tick = (
    <View role="img" accessible aria-label="The two match" style={styles.tick}>
      <Icon name="checkmark-circle" color="success" />
    </View>
  );
  return (
    <>
      <Panel>
        <SecretField label={label} {...passphrase} />
        <StrengthMeter passphrase={passphrase.value} />
        <SecretField
          label={`Repeat ${label.toLowerCase()}`}
          {...repeated}
          {...(agreed && { trailing: tick })}
          onSubmitEditing={() => submit.run()}
        />
        <Note>{submit.error}</Note>
      </Panel>
      <Banner
        tone="warning"
        title="Nobody can reset it, not even us."
        message="If you forget it, your cards cannot be recovered."
      />
    </>
  );
}

const styles = StyleSheet.create({ tick: { paddingHorizontal: space.md } });
