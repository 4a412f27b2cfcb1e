import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useIsFocused } from 'expo-router';
import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useId,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space, TOUCH_SIZE } from '@/constants/theme';
import { onBackRequest } from '@/device/backRequest';
import { themedStyles } from '@/hooks/useTheme';
import { together } from '@/lib/together';
import { Divider } from './Panel';
import { CountSheets } from './SheetStage';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { BAR_GROWTH } from './textStyles';

export type Openable = {
  open: boolean;
  /** The user wants it gone. The owner answers by turning `open` off. */
  onClose: () => void;
};

export type SheetProps = Openable & {
  title: string;
  subject?: string;
  closeLabel?: string;
  /** Work is under way that must not be walked away from. */
  pinned?: boolean;
  /** Mounted only while the sheet shows, so their state starts afresh each time. */
  children: ReactNode;
};

/** Set for whatever is drawn inside a sheet. */
export const InsideSheet = createContext<{ dismiss: () => void; arrived: boolean } | null>(null);

const SLIDE = { duration: 220 };

export function Sheet(props: SheetProps): ReactNode {
  const id = useId();
  // A tapped notification can put another screen on top, which the sheet must not cover.
  const open = useIsFocused() && props.open;
  // Outlasts `open` by the slide down. Each opening has its own number, and so its own fresh content.
  const [showing, setShowing] = useState({ open: false, mounted: false, opening: 0 });
  if (open !== showing.open) {
    setShowing({ open, mounted: true, opening: showing.opening + Number(open) });
  }
  useEffect(() => {
    if (showing.open || !showing.mounted) return;
    const timer = setTimeout(() => setShowing({ ...showing, mounted: false }), SLIDE.duration);
    return () => clearTimeout(timer);
  }, [showing]);

  return (
    showing.mounted && (
      <Portal>
        <SheetLayer key={`${id}.${showing.opening}`} {...props} open={open} />
      </Portal>
    )
  );
}

function SheetLayer({
  open,
  onClose,
  title,
  subject,
  closeLabel = 'Cancel',
  pinned,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [arrived, setArrived] = useState(false);
  const count = use(CountSheets);
  const sheet = useRef<BottomSheet>(null);
  const dismiss = (): void => {
    if (open && !pinned) onClose();
  };
  const onBack = useEffectEvent(dismiss);

  useEffect(() => {
    // A keyboard left over from the screen below would cover the sheet, and the sheet's own must leave with it.
    if (Keyboard.isVisible()) Keyboard.dismiss();
    if (!open) return sheet.current?.close();
    count((sheets) => sheets + 1);
    return together(
      () => count((sheets) => sheets - 1),
      onBackRequest(() => onBack()),
    );
  }, [open, count]);

  return (
    <InsideSheet value={{ dismiss, arrived }}>
      <View
        role="dialog"
        aria-modal={open}
        aria-hidden={!open}
        aria-label={title}
        style={[styles.layer, !open && styles.leaving]}
      >
        <BottomSheet
          ref={sheet}
          animationConfigs={SLIDE}
          topInset={insets.top + space.lg}
          detached
          enableOverDrag={false}
          enablePanDownToClose={!pinned}
          keyboardBlurBehavior="restore"
          onChange={(index) => index >= 0 && setArrived(true)}
          onClose={dismiss}
          backdropComponent={Scrim}
          backgroundComponent={Background}
          handleComponent={Handle}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[styles.content, { paddingBottom: Math.max(insets.bottom + space.base, space.xl) }]}>
              <View>
                <View style={styles.heading}>
                  <Text role="heading" aria-level={2} variant="sheetTitle" style={styles.title}>
                    {title}
                  </Text>
                  {!pinned && (
                    <Tappable onPress={dismiss} style={styles.close}>
                      <Text color="muted" growth={BAR_GROWTH}>
                        {closeLabel}
                      </Text>
                    </Tappable>
                  )}
                </View>
                {subject ? (
                  <Text variant="detail" color="muted" style={styles.subject}>
                    {subject}
                  </Text>
                ) : null}
              </View>
              <Divider />
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </InsideSheet>
  );
}

function Scrim({ animatedIndex }: BottomSheetBackdropProps): ReactNode {
  const fade = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, fade]}>
      <Pressable aria-hidden tabIndex={-1} onPress={use(InsideSheet)?.dismiss} style={useStyles().scrim} />
    </Animated.View>
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().background]} />;
}

function Handle(): ReactNode {
  return <View style={useStyles().handle} />;
}

const useStyles = themedStyles((colors) => ({
  // `detached` leaves the clipping to this layer. A browser scrolls a merely hidden overflow to reach a focused field.
  layer: { position: 'absolute', inset: 0, overflow: Platform.select({ web: 'clip' as 'hidden' }) },
  leaving: { pointerEvents: 'none' },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: space.md,
    marginBottom: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  content: { gap: space.md, paddingHorizontal: space.lg },
  heading: { minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: space.md },
  title: { flex: 1 },
  subject: { marginTop: -space.xs },
  close: { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE, alignItems: 'flex-end', justifyContent: 'center' },
}));
