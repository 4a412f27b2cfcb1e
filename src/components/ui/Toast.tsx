import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, shadow, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { useToastStore } from '@/stores/toastStore';
import { Text } from './Text';

const FADE_MS = 180;
const SHORTEST_MS = 1500;
const MS_PER_CHARACTER = 60;

export function Toast(): ReactNode {
  const styles = useStyles();
  const toast = useToastStore((state) => state.toast);
  const opacity = useSharedValue(0);
  const fade = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const readingMs = Math.max(SHORTEST_MS, toast.message.length * MS_PER_CHARACTER);
    opacity.set(withTiming(1, { duration: FADE_MS }));
    const timers = [
      setTimeout(() => opacity.set(withTiming(0, { duration: FADE_MS })), readingMs),
      setTimeout(() => useToastStore.setState({ toast: null }), readingMs + FADE_MS),
    ];
    return () => timers.forEach(clearTimeout);
  }, [toast, opacity]);

  return (
    <View role="status" style={[styles.lane, { bottom: useSafeAreaInsets().bottom + 96 }]}>
      {toast && (
        <Animated.View style={[styles.toast, fade]}>
          <Text variant="detail" color="onFill" bold centered>
            {toast.message}
          </Text>
        </Animated.View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  lane: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.panel,
    backgroundColor: colors.toast,
    boxShadow: shadow.large,
  },
}));
