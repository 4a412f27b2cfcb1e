import { useEffect, type ReactNode } from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { Button } from '@/components/ui/Button';
import { onBackRequest } from '@/device/backRequest';
import { hasBiometrics } from '@/device/biometrics';
import { useLoaded } from '@/hooks/useLoaded';
import { unlockWithBiometrics } from '@/stores/appLock';
import { usePresenceStore } from '@/stores/presenceStore';
import { toastFailure } from '@/stores/toastStore';
import { UnlockForm } from './UnlockForm';

function askForBiometrics(): void {
  unlockWithBiometrics().catch(toastFailure);
}

export function LockScreen(): ReactNode {
  const biometric = useLoaded(hasBiometrics).value;
  const foreground = usePresenceStore((state) => state.foreground);

  // Neither the keyboard nor the back gesture may reach the screens that the lock covers.
  useEffect(() => {
    Keyboard.dismiss();
    return onBackRequest(() => BackHandler.exitApp());
  }, []);

  useEffect(() => {
    if (biometric && foreground) askForBiometrics();
  }, [biometric, foreground]);

  return (
    <UnlockForm title="Spendby is locked">
      {biometric && (
        <Button
          variant="outline"
          icon="finger-print"
          label="Use face or fingerprint"
          onPress={askForBiometrics}
        />
      )}
    </UnlockForm>
  );
}
