import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Note } from '@/components/ui/Note';
import { RowPanel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { openAppSettings } from '@/device/appSettings';
import { fromLibrary } from '@/device/photoSources';
import { useAction } from '@/hooks/useAction';
import type { Scan } from '@/hooks/useScan';
import { changeDeviceSettings } from '@/stores/deviceSettingsStore';

type Props = { scan: Scan };

const HEADER = <Header title="Scan" />;

/** Shown before this device's first scan. Until it is accepted no photo can be taken or chosen. */
export function ScanNotice({ scan }: Props): ReactNode {
  const accept = useAction(() => changeDeviceSettings({ scanNoticeSeen: true }));
  const footer = (
    <>
      <Note>{accept.error}</Note>
      <Button icon="scan" label="Continue" busy={accept.busy} onPress={accept.run} />
      <Button variant="link" label="Add by hand" onPress={scan.addByHand} />
    </>
  );
  return (
    <Screen header={HEADER} footer={footer}>
      <EmptyState
        icon="scan-outline"
        title="Before your first scan"
        message="The photo goes to Spendby’s server to be read, and is not kept."
      />
      <RowPanel>
        <Row
          icon="eye-outline"
          title="The server sees it once"
          subtitle="It arrives over an encrypted connection and is read in memory."
        />
        <Row
          icon="lock-closed-outline"
          title="What you save stays private"
          subtitle="You check the details, and this device encrypts them."
        />
        <Row
          icon="create-outline"
          title="Scanning is optional"
          subtitle="The server never sees a card that you add by hand."
        />
      </RowPanel>
    </Screen>
  );
}

export function NoConnection({ scan }: Props): ReactNode {
  return (
    <Screen header={HEADER}>
      <EmptyState
        icon="cloud-offline-outline"
        title="Scanning needs a connection"
        message="You can add the card by hand now. It is saved on this device and syncs later."
      >
        <Button icon="create-outline" label="Add by hand" onPress={scan.addByHand} />
      </EmptyState>
    </Screen>
  );
}

export function NoCamera({
  scan,
  denied,
  onRetry,
}: Props & { denied: boolean; onRetry: () => void }): ReactNode {
  const where = openAppSettings ? 'Settings' : 'your browser’s settings for this site';
  return (
    <Screen header={HEADER}>
      <EmptyState
        icon="camera-outline"
        title={denied ? 'Allow the camera to scan' : 'The camera did not start'}
        message={
          denied
            ? `Spendby needs it to photograph your card and fill in the details. Allow it in ${where}, or use a photo you already have.`
            : 'Another app may be using it. Try again, or use a photo you already have.'
        }
      >
        {denied && openAppSettings ? (
          <Button icon="settings-outline" label="Open Settings" onPress={openAppSettings} />
        ) : (
          <Button icon="refresh" label="Try again" onPress={onRetry} />
        )}
        <Button variant="outline" label="Choose a photo" onPress={() => scan.start(fromLibrary)} />
        <Button variant="link" label="Add by hand" onPress={scan.addByHand} />
      </EmptyState>
    </Screen>
  );
}
