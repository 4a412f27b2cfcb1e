import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { IconButton } from '@/components/ui/IconButton';
import { space } from '@/constants/theme';
import type { Size } from '@/lib/cards/barcodeShape';
import type { Bytes } from '@/lib/vault/crypto';
import { JpegImage } from './JpegImage';

const CLOSEST = 8;
const STEP = 2;

/** Fills its room with the photo. Pinching, a double tap and two buttons zoom it, and dragging moves it. */
export function ZoomablePhoto({ jpeg, quarterTurns }: { jpeg: Bytes; quarterTurns: number }): ReactNode {
  const [{ width, height }, setRoom] = useState({ width: 0, height: 0 });
  const [pixels, setPixels] = useState<Size>();
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });

  const turned = (size: Size): Size =>
    quarterTurns % 2 === 0 ? size : { width: size.height, height: size.width };
  const shape = pixels ? turned(pixels) : { width, height };
  const fit = Math.min(width / shape.width, height / shape.height) || 0;

  function adjust(factor: number, right: number, down: number): void {
    'worklet';
    const before = view.get();
    const scale = clamp(before.scale * factor, 1, CLOSEST);
    const grown = scale / before.scale;
    const slackX = Math.max(0, shape.width * fit * scale - width) / 2;
    const slackY = Math.max(0, shape.height * fit * scale - height) / 2;
    view.set({
      scale,
      x: clamp(before.x * grown + right, -slackX, slackX),
      y: clamp(before.y * grown + down, -slackY, slackY),
    });
  }

  const gestures = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => adjust(scaleChange, 0, 0)),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => adjust(1, changeX, changeY)),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(space.xl)
      .onStart(({ x, y }) =>
        adjust(view.get().scale > 1 ? 1 / CLOSEST : STEP, width / 2 - x, height / 2 - y),
      ),
  );
  const placed = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <>
      <GestureDetector gesture={gestures}>
        <View
          collapsable={false}
          onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
          style={styles.room}
        >
          <Animated.View style={[styles.photo, placed]}>
            <JpegImage
              jpeg={jpeg}
              label="Photo of the card"
              onLoad={({ nativeEvent }) => setPixels(nativeEvent.source)}
              style={{ ...turned({ width, height }), transform: [{ rotate: `${quarterTurns * 90}deg` }] }}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.buttons}>
        <IconButton
          icon="remove-circle-outline"
          size={28}
          color="onFill"
          label="Zoom out"
          onPress={() => adjust(1 / STEP, 0, 0)}
        />
        <IconButton
          icon="add-circle-outline"
          size={28}
          color="onFill"
          label="Zoom in"
          onPress={() => adjust(STEP, 0, 0)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  photo: { position: 'absolute' },
  buttons: { flexDirection: 'row', justifyContent: 'center', gap: space.xl, padding: space.md },
});
