import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Toast } from '@/components/ui/Toast';
import { COLUMN_WIDTH } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

/** What surrounds every screen. On a wide window it makes the app a centred column. */
export function AppFrame({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <GestureHandlerRootView style={styles.window}>
      <KeyboardProvider>
        <StatusBar style="auto" />
        <View role="main" style={styles.column}>
          {children}
          <Toast />
        </View>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = themedStyles((colors) => ({
  window: { flex: 1, backgroundColor: colors.border },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    overflow: 'hidden',
    backgroundColor: colors.page,
  },
}));
