import { useEffect, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { LockScreen } from '@/components/account/LockScreen';
import { ReminderHost } from '@/components/reminders/ReminderHost';
import { AppMark } from '@/components/ui/AppMark';
import { SheetStage } from '@/components/ui/SheetStage';
import { space } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';
import { launch, resumeSession } from '@/stores/launch';
import { useSessionStore } from '@/stores/sessionStore';
import { FailureScreen } from './FailureScreen';
import { Navigator } from './Navigator';

export function RunningApp(): ReactNode {
  const colors = useColors();
  const phase = useSessionStore((state) => state.phase);
  const locked = useSessionStore((state) => state.locked);
  useEffect(() => launch(), []);

  if (phase === 'starting') {
    return (
      <View style={styles.starting}>
        <AppMark size={84} />
        <ActivityIndicator color={colors.brand} aria-label="Opening Spendby" />
      </View>
    );
  }
  if (phase === 'start-failed') {
    return (
      <FailureScreen
        title="The wallet did not open"
        message="Spendby could not use this device’s storage. Make sure the device is unlocked and has some free space."
        onRetry={resumeSession}
      />
    );
  }
  if (phase === 'storage-in-use') {
    return (
      <FailureScreen
        title="Spendby is open in another tab"
        message="Use that tab, or close it and try again here."
        onRetry={resumeSession}
      />
    );
  }
  return (
    <>
      <SheetStage hidden={locked}>
        <Navigator walletOpen={phase === 'open'} />
        {phase === 'open' && <ReminderHost />}
      </SheetStage>
      {locked && (
        <SheetStage>
          <LockScreen />
        </SheetStage>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  starting: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.xl },
});
