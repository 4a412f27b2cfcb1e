import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { LiveCamera } from '@/device/camera';
import type { PhotoSource } from '@/device/photoSources';
import { goBack } from '@/hooks/navigation';
import type { Scan } from '@/hooks/useScan';
import { themedStyles } from '@/hooks/useTheme';
import { usePresenceStore } from '@/stores/presenceStore';
import { isUnlocked, useSessionStore } from '@/stores/sessionStore';
import { CardFrame } from './CardFrame';
import { FailureDock, LibraryDock, ReadingDock } from './ScanDocks';
import { ShutterBar } from './ShutterBar';

type Props = {
  scan: Scan;
  cameraAllowed: boolean;
  onCameraFailure: () => void;
  /** Given while the user works from the library, with the camera off. */
  onUseCamera?: () => void;
};

export function Viewfinder({ scan, cameraAllowed, onCameraFailure, onUseCamera }: Props): ReactNode {
  const styles = useStyles();
  const focused = useIsFocused();
  const seen = useSessionStore(isUnlocked) && focused;
  const live = usePresenceStore((state) => state.foreground) && seen && cameraAllowed;
  const shutter = useRef<PhotoSource>(null);
  const [torch, setTorch] = useState(false);
  const [ready, setReady] = useState(false);
  if (ready && !live) setReady(false);

  function controls(): ReactNode {
    if (scan.failure) return <FailureDock scan={scan} {...scan.failure} canRetake={cameraAllowed} />;
    if (scan.photo) return <ReadingDock onCancel={scan.reset} />;
    if (onUseCamera) return <LibraryDock scan={scan} onUseCamera={onUseCamera} />;
    return (
      <ShutterBar scan={scan} ready={ready} onShoot={() => shutter.current && scan.start(shutter.current)} />
    );
  }

  return (
    <View style={styles.screen}>
      {seen && <StatusBar style="light" />}
      {live && (
        <LiveCamera
          shutter={shutter}
          torch={torch && ready && !scan.photo}
          onReady={() => setReady(true)}
          onFailure={onCameraFailure}
        />
      )}
      {scan.photo && <View style={styles.curtain} />}
      <View style={[styles.bar, { paddingTop: useSafeAreaInsets().top + space.sm }]}>
        <IconButton icon="close" color="onFill" size={26} label="Close" onPress={goBack} />
        <Text role="heading" variant="sheetTitle" color="onFill" style={styles.title}>
          Scan
        </Text>
        {live && !scan.photo && (
          <IconButton
            variant={torch ? 'brand' : 'plain'}
            icon={torch ? 'flashlight' : 'flashlight-outline'}
            color="onFill"
            label={torch ? 'Turn the torch off' : 'Turn the torch on'}
            onPress={() => setTorch(!torch)}
          />
        )}
      </View>
      <CardFrame scan={scan} forCamera={!onUseCamera} />
      {controls()}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.ink },
  // The camera keeps running behind it, so that a retake is instant.
  curtain: { position: 'absolute', inset: 0, backgroundColor: colors.ink },
  bar: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.base,
  },
  title: { flex: 1 },
}));
