import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

type Props = {
  /** Null lets the content run under the status bar. */
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False for content that is a list and scrolls by itself. */
  scrolls?: boolean;
  children: ReactNode;
};

export function Screen({ header, footer, scrolls = true, children }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View style={[styles.screen, header === undefined && { paddingTop: insets.top }]}>
      {header}
      {scrolls ? (
        <KeyboardAwareScrollView
          // Allows keyboard scrolling when the content has no focusable element.
          tabIndex={0}
          bottomOffset={footerHeight + space.xl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, !footer && { paddingBottom: insets.bottom + space.lg }]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: insets.bottom + space.md }]}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: space.base, padding: space.lg, paddingTop: space.md },
  footer: {
    gap: space.base,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
