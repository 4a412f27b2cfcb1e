import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { SecretSheet } from '@/components/account/SecretSheet';
import { RowPanel, SectionLabel } from '@/components/ui/Panel';
import { Row, SwitchRow } from '@/components/ui/Row';
import { hasBiometrics } from '@/device/biometrics';
import { useLoaded } from '@/hooks/useLoaded';
import { useSheets } from '@/hooks/useSheets';
import { turnOnAppLock } from '@/stores/appLock';
import { changeDeviceSettings, useDeviceSettingsStore } from '@/stores/deviceSettingsStore';
import { useSessionStore } from '@/stores/sessionStore';
import { accountHasPassword, choosePassword } from '@/stores/signIn';
import { toast, toastFailure } from '@/stores/toastStore';

export function SecuritySettings(): ReactNode {
  const sheets = useSheets<'password' | 'lock'>();
  const appLock = useDeviceSettingsStore((settings) => settings.appLock);
  const opener = useLoaded(hasBiometrics).value ? 'your face, fingerprint or passphrase' : 'your passphrase';
  const typedHere = useSessionStore((state) => Boolean(state.account?.passwordCheck));
  const hasPassword = useLoaded(accountHasPassword).value || typedHere;

  async function savePassword(password: string): Promise<void> {
    await choosePassword(password);
    toast('Password saved.');
  }

  return (
    <>
      <SectionLabel>Security</SectionLabel>
      <RowPanel>
        <Row
          icon="key-outline"
          title="Change passphrase"
          subtitle="End-to-end AES-256"
          onPress={() => router.navigate('/settings/passphrase')}
        />
        <SwitchRow
          icon="finger-print"
          title="App lock"
          subtitle={appLock ? `Asks for ${opener} on return` : 'Off'}
          on={appLock}
          onChange={(on) =>
            on ? sheets.show('lock') : changeDeviceSettings({ appLock: false }).catch(toastFailure)
          }
        />
        <Row
          icon="log-in-outline"
          title="Sign-in password"
          subtitle={hasPassword ? 'Set; a code works too' : 'Optional; you sign in with a code'}
          onPress={() => sheets.show('password')}
        />
      </RowPanel>
      <SecretSheet
        {...sheets.propsOf('password')}
        title="Sign-in password"
        message="A password signs you in without a code. It is sent to the server, so it must not be your vault passphrase. If you forget it, use a code."
        field={{ label: 'New password', autoComplete: 'new-password' }}
        submitLabel="Save password"
        onSubmit={savePassword}
      />
      <SecretSheet
        {...sheets.propsOf('lock')}
        title="App lock"
        message={`Spendby will ask for ${opener} whenever you return to it. Reminders still arrive. Enter the passphrase now, so that you cannot lock yourself out.`}
        field={{ label: 'Vault passphrase' }}
        submitLabel="Turn on app lock"
        onSubmit={turnOnAppLock}
      />
    </>
  );
}
