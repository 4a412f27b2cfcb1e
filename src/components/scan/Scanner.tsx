import { Redirect } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { fromLibrary } from '@/device/photoSources';
import { useCameraAccess } from '@/hooks/useCameraAccess';
import { usePlan } from '@/hooks/usePlan';
import { useScan } from '@/hooks/useScan';
import { useDeviceSettingsStore } from '@/stores/deviceSettingsStore';
import { usePresenceStore } from '@/stores/presenceStore';
import { NoCamera, NoConnection, ScanNotice } from './ScanGates';
import { Viewfinder } from './Viewfinder';

/** The viewfinder, or whatever stands in its way. Nothing interrupts a scan that has begun. */
export function Scanner({ opensLibrary }: { opensLibrary: boolean }): ReactNode {
  const scan = useScan();
  const full = usePlan().places === 0;
  const online = usePresenceStore((state) => state.online);
  const noticeSeen = useDeviceSettingsStore((state) => state.scanNoticeSeen);
  const mayScan = !full && online && noticeSeen;
  const [usesCamera, setUsesCamera] = useState(!opensLibrary);
  const [access, setAccess] = useCameraAccess(mayScan && usesCamera);
  const noCamera = access === 'denied' || access === 'broken';

  const libraryDue = useRef(opensLibrary);
  const choosePhoto = useEffectEvent(() => scan.start(fromLibrary));
  useEffect(() => {
    if (!mayScan || !libraryDue.current) return;
    libraryDue.current = false;
    void choosePhoto();
  }, [mayScan]);

  if (scan.step === 'aiming') {
    if (full) return <Redirect href={`/upgrade?then=${opensLibrary ? 'photo' : 'scan'}`} />;
    if (!online) return <NoConnection scan={scan} />;
    if (!noticeSeen) return <ScanNotice scan={scan} />;
    if (noCamera)
      return <NoCamera scan={scan} denied={access === 'denied'} onRetry={() => setAccess('asking')} />;
  }
  return (
    <Viewfinder
      scan={scan}
      cameraAllowed={access === 'allowed'}
      onCameraFailure={() => setAccess('broken')}
      onUseCamera={usesCamera && !noCamera ? undefined : () => setUsesCamera(true)}
    />
  );
}
