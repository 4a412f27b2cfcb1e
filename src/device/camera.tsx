import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Size } from '@/lib/cards/barcodeShape';
import { UserError } from '@/lib/userError';
import { takeInPhoto, type PhotoSource } from './photoSources';

export async function isCameraAllowed(): Promise<boolean> {
  return (await Camera.getCameraPermissionsAsync()).granted;
}

/** Asks only if it must: on Android even a request that shows nothing leaves the app, which app lock would notice. */
export async function askForCamera(): Promise<boolean> {
  return (await isCameraAllowed()) || (await Camera.requestCameraPermissionsAsync()).granted;
}

type Props = { shutter: Ref<PhotoSource>; torch: boolean; onReady: () => void; onFailure: () => void };

/** The back camera, filling its parent. It reads no barcodes itself, for which a browser would load outside code. */
export function LiveCamera({ shutter, torch, onReady, onFailure }: Props): ReactNode {
  const camera = useRef<CameraView>(null);
  const size = useRef<Size>(undefined);
  useImperativeHandle(shutter, () => async () => {
    const shot = await camera.current?.takePictureAsync().catch(() => undefined);
    if (!shot) throw new UserError('The camera did not take the photo. Try again.');
    return takeInPhoto(shot.uri, size.current);
  });
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => (size.current = nativeEvent.layout)}
      style={StyleSheet.absoluteFill}
    >
      <CameraView
        ref={camera}
        facing="back"
        enableTorch={torch}
        onCameraReady={onReady}
        onMountError={onFailure}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
