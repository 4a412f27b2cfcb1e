import { useEffect, useState } from 'react';
import { askForCamera, isCameraAllowed } from '@/device/camera';
import { onPresenceChange } from '@/stores/presenceStore';

export type CameraAccess = 'asking' | 'allowed' | 'denied' | 'broken';

/** Asks for the camera once it is `wanted`, and looks again whenever the user comes back, as from Settings. */
export function useCameraAccess(wanted: boolean): [CameraAccess, (access: 'asking' | 'broken') => void] {
  const [access, setAccess] = useState<CameraAccess>('asking');
  useEffect(() => {
    if (!wanted) return;
    const learn = (answer: Promise<boolean>): void =>
      void answer.then(
        (allowed) => setAccess(allowed ? 'allowed' : 'denied'),
        () => setAccess('broken'),
      );
    if (access === 'asking') return learn(askForCamera());
    if (access === 'allowed') return;
    return onPresenceChange('foreground', (foreground) => foreground && learn(isCameraAllowed()));
  }, [wanted, access]);
  return [access, setAccess];
}
